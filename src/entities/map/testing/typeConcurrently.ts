import { setNodeText } from '../model/commands/nodeCommands';
import { protectDraft } from '../model/openMapThunks';

/** The states of two text inputs, with a corrected typo and an IME conversion. */
const KEYSTROKES = [
  'B Bo Boi Boik Boi Bo Boo Book Booki Bookin Booking'.split(' '),
  'k ky きょ きょう きょうt きょうと 京都 京都え 京都えk 京都えき 京都駅'.split(
    ' ',
  ),
];

/** Types in node `nodeId` through both `drivers` in turn, and returns the final texts. */
export async function typeConcurrently(drivers, nodeId) {
  const draftEndings = drivers.map(driver =>
    driver.dispatch(protectDraft({ kind: 'node', id: nodeId })),
  );
  for (const keystrokeIndex of KEYSTROKES[0].keys()) {
    for (const [index, driver] of drivers.entries()) {
      driver.runCommand(setNodeText(nodeId, KEYSTROKES[index][keystrokeIndex]));
      await jest.advanceTimersByTimeAsync(130);
    }
  }
  draftEndings.forEach(endDraft => endDraft());
  return KEYSTROKES.map(texts => texts.at(-1));
}
