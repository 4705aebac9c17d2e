import account from '@assets/translations/ja/account.json';
import browser from '@assets/translations/ja/browser.json';
import canvas from '@assets/translations/ja/canvas.json';
import common from '@assets/translations/ja/common.json';
import conflicts from '@assets/translations/ja/conflicts.json';
import content from '@assets/translations/ja/content.json';
import decorations from '@assets/translations/ja/decorations.json';
import editing from '@assets/translations/ja/editing.json';
import exportMessages from '@assets/translations/ja/export.json';
import library from '@assets/translations/ja/library.json';
import outline from '@assets/translations/ja/outline.json';
import photos from '@assets/translations/ja/photos.json';
import plus from '@assets/translations/ja/plus.json';
import presentation from '@assets/translations/ja/presentation.json';
import rejection from '@assets/translations/ja/rejection.json';
import review from '@assets/translations/ja/review.json';
import search from '@assets/translations/ja/search.json';
import settings from '@assets/translations/ja/settings.json';
import storage from '@assets/translations/ja/storage.json';
import style from '@assets/translations/ja/style.json';
import sync from '@assets/translations/ja/sync.json';
import transfer from '@assets/translations/ja/transfer.json';
import versions from '@assets/translations/ja/versions.json';

export const japaneseResources = {
  account,
  browser,
  canvas,
  common,
  decorations,
  conflicts,
  content,
  editing,
  export: exportMessages,
  library,
  outline,
  photos,
  plus,
  presentation,
  rejection,
  review,
  search,
  settings,
  storage,
  style,
  sync,
  transfer,
  versions,
};
