import ShortcutsPanel from './ShortcutsPanel';
import strings from './strings.json';

export default {name: 'shortcuts', Content: ShortcutsPanel, strings};
