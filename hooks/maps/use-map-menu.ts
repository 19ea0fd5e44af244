import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { tints } from '@/constants/theme';
import { useAction, type Action } from '@/hooks/use-action';
import { useMenu, useSnackbar, type MenuOption } from '@/hooks/use-overlays';
import { useServices } from '@/hooks/use-runtime';
import type { MapCard } from '@/types/api.generated';
import { buildGeoUri, listMapApps, type MapApp } from '@/utils/map-links';

const APP_APPEARANCE: Record<MapApp['id'], Pick<MenuOption, 'icon' | 'tint'>> = {
  apple: { icon: 'apple', tint: tints.indigo },
  google: { icon: 'google-maps', tint: tints.blue },
  waze: { icon: 'waze', tint: tints.sky },
  yandex: { icon: 'map-marker', tint: tints.orange },
  organic: { icon: 'leaf', tint: tints.green },
  other: { icon: 'map-outline', tint: tints.violet },
};

/** Opens a sheet of the installed map apps and the `geo:` URI. */
export function useMapMenu(card: MapCard): Action {
  const { t } = useTranslation('maps');
  const { maps, clipboard } = useServices();
  const showMenu = useMenu();
  const showSnackbar = useSnackbar();
  const copyGeoUri = useAction(async () => {
    await clipboard.copyText(buildGeoUri(card));
    showSnackbar(t('copied'));
  });

  function createOption({ id, buildUrl }: MapApp): MenuOption {
    return {
      ...APP_APPEARANCE[id],
      label: t(`apps.${id}`),
      onSelect: () => void maps.openUrl(buildUrl(card)).catch(() => showSnackbar(t('openFailed'))),
    };
  }

  return useAction(async () => {
    const apps = listMapApps(Platform.OS);
    const installedFlags = await Promise.all(apps.map(({ probeUrl }) => maps.canOpenUrl(probeUrl)));
    showMenu({
      title: t('openIn'),
      options: [
        ...apps.filter((_app, index) => installedFlags[index]).map(createOption),
        { icon: 'content-copy', tint: tints.slate, label: t('copyLink'), onSelect: copyGeoUri.run },
      ],
    });
  });
}
