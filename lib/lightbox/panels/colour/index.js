import ColourPanel from './ColourPanel';
import strings from './strings.json';

export default {name: 'colour', Content: ColourPanel, scrolls: false, strings};
