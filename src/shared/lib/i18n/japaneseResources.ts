import account from '@assets/translations/ja/account.json';
import canvas from '@assets/translations/ja/canvas.json';
import common from '@assets/translations/ja/common.json';
import library from '@assets/translations/ja/library.json';
import outline from '@assets/translations/ja/outline.json';
import plus from '@assets/translations/ja/plus.json';
import rejection from '@assets/translations/ja/rejection.json';
import search from '@assets/translations/ja/search.json';
import settings from '@assets/translations/ja/settings.json';
import storage from '@assets/translations/ja/storage.json';
import style from '@assets/translations/ja/style.json';
import sync from '@assets/translations/ja/sync.json';
import transfer from '@assets/translations/ja/transfer.json';

export const japaneseResources = {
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
