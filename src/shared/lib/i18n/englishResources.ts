import account from '@assets/translations/en/account.json';
import browser from '@assets/translations/en/browser.json';
import canvas from '@assets/translations/en/canvas.json';
import common from '@assets/translations/en/common.json';
import conflicts from '@assets/translations/en/conflicts.json';
import content from '@assets/translations/en/content.json';
import decorations from '@assets/translations/en/decorations.json';
import editing from '@assets/translations/en/editing.json';
import exportMessages from '@assets/translations/en/export.json';
import library from '@assets/translations/en/library.json';
import outline from '@assets/translations/en/outline.json';
import photos from '@assets/translations/en/photos.json';
import plus from '@assets/translations/en/plus.json';
import presentation from '@assets/translations/en/presentation.json';
import rejection from '@assets/translations/en/rejection.json';
import review from '@assets/translations/en/review.json';
import search from '@assets/translations/en/search.json';
import settings from '@assets/translations/en/settings.json';
import storage from '@assets/translations/en/storage.json';
import style from '@assets/translations/en/style.json';
import sync from '@assets/translations/en/sync.json';
import transfer from '@assets/translations/en/transfer.json';
import versions from '@assets/translations/en/versions.json';

export const englishResources = {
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
