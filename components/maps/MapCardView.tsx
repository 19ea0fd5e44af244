import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { CardProps } from '@/components/chat/cards/card-renderers';
import { SummaryCard } from '@/components/chat/cards/SummaryCard';
import type { IconName } from '@/components/common/Icon';
import { radius, tints } from '@/constants/theme';
import { useMapMenu } from '@/hooks/maps/use-map-menu';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useServices } from '@/hooks/use-runtime';
import type { MapRoute } from '@/types/api.generated';
import { formatCoordinates } from '@/utils/map-links';

const MODE_ICONS: Record<MapRoute['travelMode'], IconName> = {
  driving: 'car-outline',
  walking: 'walk',
  transit: 'bus',
  bicycling: 'bike',
};

export function MapCardView({ card }: CardProps<'map'>): ReactElement {
  const { t } = useTranslation('maps');
  const { colors, dark } = useAppTheme();
  const { StaticMap } = useServices().maps;
  const showMapApps = useMapMenu(card);
  const { destination, route } = card;
  const { label, address, coordinates } = destination;
  const markers = [route?.origin, destination].flatMap((place) => place?.coordinates ?? []);

  const details = [
    address ?? (coordinates && formatCoordinates(coordinates).replace(',', ', ')),
    route
      ? t(`routes.${route.travelMode}`, { origin: route.origin?.label ?? t('currentLocation') })
      : t('openInApp'),
  ].flatMap((detail) => (detail && detail !== label ? detail : []));

  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceVariant }]}>
      {StaticMap && coordinates && (
        // Screen readers get the same action from the row below.
        <Pressable
          aria-hidden
          accessible={false}
          onPress={() => showMapApps.run()}
          style={styles.map}
        >
          <StaticMap markers={markers} isDark={dark} />
        </Pressable>
      )}
      <SummaryCard
        icon={route ? MODE_ICONS[route.travelMode] : 'map-marker-outline'}
        tint={tints.green}
        title={route ? t('directionsTo', { label }) : label}
        details={details}
        onPress={showMapApps.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.field, overflow: 'hidden' },
  map: { height: 140, pointerEvents: 'box-only' },
});
