import {withSkia} from '../ui/with-skia';

export default withSkia(() => import('./render/Painting'));
