import account from '@assets/translations/en/account.json';
import canvas from '@assets/translations/en/canvas.json';
import common from '@assets/translations/en/common.json';
import library from '@assets/translations/en/library.json';
import outline from '@assets/translations/en/outline.json';
import plus from '@assets/translations/en/plus.json';
import rejection from '@assets/translations/en/rejection.json';
import search from '@assets/translations/en/search.json';
import settings from '@assets/translations/en/settings.json';
import storage from '@assets/translations/en/storage.json';
import style from '@assets/translations/en/style.json';
import sync from '@assets/translations/en/sync.json';
import transfer from '@assets/translations/en/transfer.json';

export const englishResources = {
  account,
  canvas,
  common,
  library,
  outline,
  plus,
  rejection,
  search,
  settings,
  storage,
  style,
  sync,
  transfer,
};
