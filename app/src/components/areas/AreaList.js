import {spacing} from '@saaf/design-tokens';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useApproximatePosition} from '../../hooks/useApproximatePosition';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useFormat} from '../../hooks/useFormat';
import {useNearbyQuery} from '../../hooks/useNearbyQuery';
import {scheduleApi} from '../../store/scheduleApi';
import {
  Badge,
  CachedList,
  Card,
  Column,
  EmptyState,
  Icon,
  Row,
  Text,
  TextField,
} from '../base';

const searchDelayMs = 300;
const maxSearchLength = 100;

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});

function AreaRow({area, isNearest, isSelected, onPress}) {
  const {t} = useTranslation('areas');
  const {formatDistance} = useFormat();

  return (
    <Card
      tone={isSelected ? 'selected' : 'default'}
      padding="md"
      onPress={onPress}>
      <Row gap="md">
        <Icon
          name={isSelected ? 'circle-check' : 'map-pin'}
          color={isSelected ? 'textAccent' : 'textSecondary'}
        />
        <Column gap="xs" isFlexible>
          <Text variant="bodyStrong">{area.name}</Text>
          <Text variant="caption">{area.zoneName}</Text>
          {isNearest && (
            <Badge tone="accent" icon="locate-fixed" label={t('nearest')} />
          )}
        </Column>
        {area.distanceMeters !== undefined && (
          <Text variant="label">{formatDistance(area.distanceMeters)}</Text>
        )}
      </Row>
    </Card>
  );
}

/** A searchable list of areas, nearest first. It scrolls, and brings its own gutter. */
export function AreaList({selectedAreaId, onSelect}) {
  const {t} = useTranslation('areas');
  const [searchText, setSearchText] = useState('');
  const search =
    useDebouncedValue(searchText.trim(), searchDelayMs) || undefined;
  const {position} = useApproximatePosition();
  const {query, items} = useNearbyQuery(
    scheduleApi.endpoints.searchAreas,
    {search},
    position,
  );

  return (
    <>
      <View style={styles.search}>
        <TextField
          label={t('search')}
          isLabelHidden
          placeholder={t('search')}
          icon="search"
          value={searchText}
          maxLength={maxSearchLength}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setSearchText}
        />
      </View>
      <CachedList
        query={query}
        items={items}
        renderItem={({item, index}) => (
          <AreaRow
            area={item}
            isNearest={index === 0 && Boolean(position) && !search}
            isSelected={item.id === selectedAreaId}
            onPress={() => onSelect(item)}
          />
        )}
        empty={
          search ? (
            <EmptyState
              icon="search"
              title={t('noMatchTitle')}
              message={t('noMatchMessage')}
            />
          ) : (
            <EmptyState
              icon="map-pin"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          )
        }
      />
    </>
  );
}
