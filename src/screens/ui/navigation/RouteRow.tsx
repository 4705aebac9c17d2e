import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RouteName } from '@shared/config/routes';
import type { IconName } from '@shared/ui/Icon';
import { ListRow } from '@shared/ui/ListRow';

type Props = {
  route: Exclude<RouteName, 'Editor'>;
  icon: IconName;
  value?: string;
};

export function RouteRow({ route, ...rowProps }: Props) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();

  return (
    <ListRow
      title={t(`screens.${route}`)}
      hasChevron
      onPress={() => navigation.navigate(route)}
      {...rowProps}
    />
  );
}
