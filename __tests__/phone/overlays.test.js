import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import Overlay from '../../lib/ui/overlays/Overlay';
import {lightTheme} from '../../lib/ui/theme';
import ThemeScope from '../../lib/ui/ThemeScope';

const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};

const screenUnder = (...names) => (
  <SafeAreaProvider initialMetrics={METRICS}>
    <ThemeScope theme={lightTheme}>
      <Text>screen</Text>
      {names.map((name) => (
        <Overlay key={name} modal={name !== 'drawer'} onClose={() => {}}>
          <Text>{name}</Text>
        </Overlay>
      ))}
    </ThemeScope>
  </SafeAreaProvider>
);

// What TalkBack and VoiceOver each leave out, with everything inside.
const HIDING = [
  (props) => props.importantForAccessibility === 'no-hide-descendants',
  (props) => props.accessibilityElementsHidden,
];
const inside = (node, hides) =>
  Boolean(node) && (hides(node.props) || inside(node.parent, hides));

function expectReadable(...names) {
  const texts = screen.getAllByText(/./, {includeHiddenElements: true});
  HIDING.forEach((hides) =>
    expect(
      texts
        .filter((text) => !inside(text, hides))
        .map(({props}) => props.children),
    ).toEqual(names),
  );
}

test('a screen reader reaches only the top modal overlay, and then the screen again', () => {
  render(screenUnder());
  screen.rerender(screenUnder('sheet'));
  expectReadable('sheet');
  screen.rerender(screenUnder('sheet', 'dialog'));
  expectReadable('dialog');
  screen.rerender(screenUnder('sheet'));
  expectReadable('sheet');
  screen.rerender(screenUnder());
  expectReadable('screen');
});

test('an overlay that is not modal leaves the screen readable', () => {
  render(screenUnder('drawer'));
  expectReadable('screen', 'drawer');
  screen.rerender(screenUnder('drawer', 'dialog'));
  expectReadable('dialog');
});
