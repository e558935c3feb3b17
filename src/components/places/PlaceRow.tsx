import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/metrics';
import { uvAt } from '../../engine/curve';
import { regionAndCountry } from '../../engine/phrases';
import { useNow } from '../../state/hooks/useApp';
import { useForecast } from '../../state/hooks/useForecast';
import type { Place } from '../../types';
import { IconAction, layout, LevelTag, PressRow, Tag } from '../ui';

interface Props {
  place: Place;
  isActive: boolean;
  onSelect: () => void;
  onEdit: () => void;
}

export function PlaceRow({ place, isActive, onSelect, onEdit }: Props): ReactNode {
  const now = useNow();
  const { forecast, loading } = useForecast(place);
  const uvNow = forecast ? (
    <LevelTag uv={uvAt(forecast.hourly, now)} />
  ) : (
    <Tag text={loading ? 'Checking…' : 'No UV data'} />
  );
  return (
    <View style={[layout.across, styles.row]}>
      <View style={layout.fill}>
        <PressRow
          icon={isActive ? 'checkmark-circle' : 'ellipse-outline'}
          title={place.name}
          detail={[isActive && 'On Today', regionAndCountry(place)].filter(Boolean).join(' · ')}
          tag={uvNow}
          arrow={null}
          onPress={onSelect}
        />
      </View>
      <IconAction
        label={`${place.isSaved ? 'Rename or delete' : 'Rename'} ${place.name}`}
        icon="ellipsis-horizontal"
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: space.item } });
