import { createNoticeStore, type Notice } from './noticeStore';

const PERSISTENT_NOTICE: Notice = {
  messageKey: 'errors.damagedRecords',
  tone: 'danger',
  isPersistent: true,
};

test('a persistent notice returns after the notice that replaced it', () => {
  const { getState } = createNoticeStore();
  getState().showNotice(PERSISTENT_NOTICE);
  getState().showNotice({ messageKey: 'errors.saveFailed', tone: 'danger' });

  getState().dismissNotice();

  expect(getState().notice).toBe(PERSISTENT_NOTICE);
});

test('a persistent notice can be dismissed', () => {
  const { getState } = createNoticeStore();
  getState().showNotice(PERSISTENT_NOTICE);

  getState().dismissNotice();

  expect(getState().notice).toBeUndefined();
});
