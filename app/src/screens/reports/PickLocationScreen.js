import {useNavigation} from '@react-navigation/native';
import {spacing} from '@saaf/design-tokens';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';
import {AreaList} from '../../components/areas/AreaList';
import {
  Button,
  Chip,
  ChipRow,
  FieldError,
  Icon,
  IconButton,
  Row,
  Screen,
  Text,
} from '../../components/base';
import {PinMap} from '../../components/map/PinMap';
import {useDevice} from '../../hooks/useDevice';
import {useErrorText} from '../../hooks/useErrorText';
import {useFormat} from '../../hooks/useFormat';
import {usePermission} from '../../hooks/usePermission';
import {usePinAddress} from '../../hooks/usePinAddress';
import {useReportDraft} from '../../hooks/useReportDraft';
import {selectHelpCenters} from '../../store/citySlice';
import {selectLastFix} from '../../store/locationSlice';
import {getRegionAround} from '../../utils/mapRegion';
import {limitPin, maxPinDistanceMeters} from '../../utils/reportDraft';
import {categoryIcons} from '../../utils/reports';

const pinMarginMeters = 230;
const cityMarginMeters = 1500;
const countryRegion = {lat: 22, lon: 79, latDelta: 30, lonDelta: 30};

const Hint = styled(Text)`
  padding: 0 ${spacing.lg}px ${spacing.sm}px;
`;

/** Returns the region to open on: around `center`, or else the best guess at the user's city. */
function useStartRegion(center) {
  const lastFix = useSelector(selectLastFix);
  const helpCenters = useSelector(selectHelpCenters);
  const landmarks = lastFix ? [lastFix] : helpCenters;

  if (center) {
    return getRegionAround([center], pinMarginMeters);
  }
  return landmarks.length > 0
    ? getRegionAround(landmarks, cityMarginMeters)
    : countryRegion;
}

/** Drops the draft's location, so that the form takes a new fix. */
function RelocateButton() {
  const {t} = useTranslation('newReport');
  const navigation = useNavigation();
  const {draft, changeDraft} = useReportDraft();
  const {isGranted} = usePermission('location');

  function relocate() {
    navigation.goBack();
    changeDraft({location: null});
  }

  return isGranted && draft.location ? (
    <IconButton
      icon="locate-fixed"
      label={t('location.current')}
      isFilled
      onPress={relocate}
    />
  ) : null;
}

function PinSummary({pin, areaName, warning, onConfirm}) {
  const {t} = useTranslation('newReport');
  const {getErrorText} = useErrorText();
  const {address, coverageError} = usePinAddress(pin);

  return (
    <>
      {coverageError ? (
        <FieldError message={getErrorText(coverageError)} />
      ) : (
        <Row aria-live="polite">
          <Icon name="map-pin" size={18} color="textAccent" />
          <Text variant="label">
            {address ?? areaName ?? t('location.chosen')}
          </Text>
        </Row>
      )}
      {warning ? (
        <Text variant="secondary" color="warning" aria-live="polite">
          {warning}
        </Text>
      ) : null}
      <Button label={t('picker.confirm')} onPress={onConfirm} />
    </>
  );
}

/**
 * Moves the draft's pin within 200 m of its fix. Without a fix, any point can be
 * chosen on the map or from the list of areas, which also serves screen readers.
 */
export function PickLocationScreen({navigation}) {
  const {t} = useTranslation('newReport');
  const {formatDistance} = useFormat();
  const {map, haptics} = useDevice();
  const {draft, changeDraft} = useReportDraft();
  const {fix, pin: draftPin, areaName: draftAreaName} = draft.location ?? {};
  const [choice, setChoice] = useState({
    pin: draftPin,
    areaName: draftAreaName,
  });
  const [center, setCenter] = useState(fix ?? draftPin);
  const [isMapShown, setIsMapShown] = useState(
    map.isAvailable && Boolean(draftPin),
  );
  const region = useStartRegion(center);
  const limit = {distance: formatDistance(maxPinDistanceMeters)};

  function movePin({lat, lon}) {
    const point = {lat, lon};
    const pin = fix ? limitPin(point, fix) : point;
    haptics.vibrate(pin === point ? 'tick' : 'warning');
    setChoice({pin, isLimited: pin !== point});
  }

  function selectArea({id, lat, lon, name}) {
    setChoice({pin: {lat, lon}, areaId: id, areaName: name});
    setCenter({lat, lon});
    setIsMapShown(map.isAvailable);
  }

  function confirmChoice() {
    changeDraft({
      location: {
        pin: choice.pin,
        areaName: choice.areaName,
        fix,
        isManual: true,
        updatedAtMs: Date.now(),
      },
    });
    navigation.goBack();
  }

  const footer = choice.pin && (
    <PinSummary
      pin={choice.pin}
      areaName={choice.areaName}
      warning={choice.isLimited && t('picker.limited', limit)}
      onConfirm={confirmChoice}
    />
  );

  return (
    <Screen
      title={t(fix ? 'location.movePin' : 'location.choose')}
      headerRight={<RelocateButton />}
      isScrollable={false}
      isPadded={false}
      footer={footer}>
      {!fix && map.isAvailable && (
        <ChipRow role="radiogroup" aria-label={t('location.choose')}>
          <Chip
            role="radio"
            icon="list"
            label={t('picker.areas')}
            isSelected={!isMapShown}
            onPress={() => setIsMapShown(false)}
          />
          <Chip
            role="radio"
            icon="map"
            label={t('picker.map')}
            isSelected={isMapShown}
            onPress={() => setIsMapShown(true)}
          />
        </ChipRow>
      )}
      {isMapShown ? (
        <>
          <Hint variant="secondary">
            {fix ? t('picker.limitedHint', limit) : t('picker.hint')}
          </Hint>
          <PinMap
            region={region}
            pin={choice.pin}
            icon={categoryIcons[draft.category]}
            userPosition={fix}
            circle={
              fix && {lat: fix.lat, lon: fix.lon, radiusM: maxPinDistanceMeters}
            }
            onMovePin={movePin}
          />
        </>
      ) : (
        <AreaList selectedAreaId={choice.areaId} onSelect={selectArea} />
      )}
    </Screen>
  );
}
