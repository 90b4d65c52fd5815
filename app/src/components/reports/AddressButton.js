import {sizes} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLinks} from '../../hooks/useLinks';
import {Card, Column, Icon, Row, Text} from '../base';

const styles = StyleSheet.create({
  card: {minHeight: sizes.button, justifyContent: 'center'},
});

/** The address of `report`, and its zone unless the address names it. It opens the map app. */
export function AddressButton({report}) {
  const {t} = useTranslation('reports');
  const {openDirections} = useLinks();
  const {address, zoneName} = report;

  return (
    <Card
      tone="selected"
      padding="md"
      style={styles.card}
      onPress={() => openDirections(report)}>
      <Row gap="md">
        <Icon name="map-pin" size={20} color="textAccent" />
        <Column gap="none" isFlexible>
          <Text variant="label">{address ?? t('locationSaved')}</Text>
          {zoneName && !address.includes(zoneName) ? (
            <Text variant="caption">{zoneName}</Text>
          ) : null}
        </Column>
        <Icon name="navigation" size={20} label={t('actions.directions')} />
      </Row>
    </Card>
  );
}
