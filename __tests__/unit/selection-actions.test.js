import {setLockState, updateReferences} from '../../lib/db';
import {actionsIn} from '../../lib/library/selection/selection-actions';
import {addReference, namesIn, openEmptyLibrary} from '../support/library';

test('undoing Hide leaves hidden what was hidden before', async () => {
  await openEmptyLibrary();
  const ids = [await addReference('secret.jpg'), await addReference('a.jpg')];
  await updateReferences([ids[0]], {hidden: true});
  await setLockState('unlocked');
  const {change, undo} = actionsIn({kind: 'all'}).find(
    ({name}) => name === 'hide',
  );

  await undo(await change(ids));

  expect(await namesIn({scope: {kind: 'hidden'}})).toEqual(['secret.jpg']);
});
