import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

import board from '../board/strings.json';
import capture from '../capture/strings.json';
import duplicates from '../duplicates/strings.json';
import editor from '../editor/strings.json';
import importing from '../import/strings.json';
import indexing from '../indexing/strings.json';
import library from '../library/strings.json';
import {lightboxStrings} from '../lightbox';
import practice from '../practice/strings.json';
import settings from '../settings/strings.json';
import ui from '../ui/strings.json';
import app from './strings.json';

// One namespace a folder.
const en = {
  app,
  board,
  capture,
  duplicates,
  editor,
  import: importing,
  indexing,
  library,
  lightbox: lightboxStrings,
  practice,
  settings,
  ui,
};

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en},
  initAsync: false,
  // React shows text as text. Escaping here would show "&amp;" in a file name.
  interpolation: {escapeValue: false},
});
