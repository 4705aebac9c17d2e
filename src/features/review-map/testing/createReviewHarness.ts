import { DAY_MS } from '@abstract/entitlement/constants';
import { getLocalDay } from '@abstract/records/reviewStates';
import { editorReducer } from '@entities/editor/model/editorSlice';
import { createMapDriver } from '@entities/map/testing/createMapDriver';
import { createTestStore } from '@entities/map/testing/createTestStore';
import { reviewReducer, selectRound } from '@entities/review/model/reviewSlice';
import { settingsReducer } from '@entities/settings/model/settingsSlice';
import { createMemoryNotificationService } from '@shared/services/notifications/testing/createMemoryNotificationService';

import { revealAnswer, submitAnswer } from '../model/answerThunks';
import { selectDueCount } from '../model/dueSelectors';
import { selectQuestion } from '../model/roundSelectors';
import { startSubtreeRound } from '../model/roundThunks';

/** Opens the map `notation` under a clock that starts at noon on 11 January 2027. */
export async function createReviewHarness(notation) {
  let time = new Date(2027, 0, 11, 12).getTime();
  const clock = { getTime: () => time };
  const app = await createTestStore({
    reducers: {
      editor: editorReducer,
      review: reviewReducer,
      settings: settingsReducer,
    },
    services: { clock, notifications: createMemoryNotificationService() },
  });
  const driver = createMapDriver(() => app.store);
  const { dispatch, getState } = driver;
  const getQuestionText = () => selectQuestion(getState())?.node.record.text;
  const answerQuestion = result => {
    dispatch(revealAnswer());
    dispatch(submitAnswer(result));
  };

  return {
    ...app,
    ...driver,
    ...clock,
    mapId: driver.createMap(notation),
    getQuestionText,
    answerQuestion,
    getRound: () => selectRound(getState()),
    getRecord: text => driver.getDocument().nodes.get(driver.getId(text)),
    getDay: () => getLocalDay(time),
    advanceDays: dayCount => (time += dayCount * DAY_MS),
    async readDueCount() {
      await app.dependencies.mapRepository.flush();
      return selectDueCount(getState(), getLocalDay(time));
    },
    /** Returns the texts in the order in which they were asked. */
    completeRound(getResult = _text => 'known') {
      dispatch(startSubtreeRound());
      const texts = [];
      for (let text = getQuestionText(); text; text = getQuestionText()) {
        texts.push(text);
        answerQuestion(getResult(text));
      }
      return texts;
    },
  };
}
