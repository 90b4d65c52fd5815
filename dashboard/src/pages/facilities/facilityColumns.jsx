import {
  BriefcaseMedical,
  CircleAlert,
  CircleCheck,
  CircleHelp,
  GlassWater,
  Info,
  PersonStanding,
  Toilet,
  TriangleAlert,
} from 'lucide-react';

import {Badge} from '../../components/Badge';
import {MutedText, Row} from '../../components/Layout';
import {RecordName} from '../../components/records/RecordName';
import {StarRating} from '../../components/StarRating';

const iconByType = {
  toilet: Toilet,
  water_point: GlassWater,
  urinal: PersonStanding,
  medical_booth: BriefcaseMedical,
  helpdesk: Info,
};

const appearanceByCleanliness = {
  clean: {icon: CircleCheck, tone: 'success'},
  needs_attention: {icon: CircleAlert, tone: 'warning'},
  dirty: {icon: TriangleAlert, tone: 'danger'},
  unknown: {icon: CircleHelp, tone: 'muted'},
};

/** Returns the columns of the facilities table; `t` has the `facilities` namespace. */
export function createFacilityColumns(t) {
  return [
    {
      id: 'name',
      header: t('name'),
      renderCell: ({name, type, zoneName}) => (
        <RecordName
          icon={iconByType[type]}
          detail={`${t(`facilityType.${type}`)} · ${zoneName}`}>
          {name}
        </RecordName>
      ),
    },
    {
      id: 'cleanliness',
      header: t('cleanlinessLabel'),
      renderCell: ({cleanlinessStatus, isStatusManual}) => (
        <Row gap={4}>
          <Badge {...appearanceByCleanliness[cleanlinessStatus]}>
            {t(`cleanliness.${cleanlinessStatus}`)}
          </Badge>
          {isStatusManual && (
            <MutedText isSmall>{t('manualStatus.tag')}</MutedText>
          )}
        </Row>
      ),
    },
    {
      id: 'rating',
      header: t('rating'),
      isSecondary: true,
      renderCell: ({avgRating, ratingCount}) => (
        <Row>
          {ratingCount > 0 && <StarRating stars={avgRating} />}
          <MutedText isSmall>
            {ratingCount > 0
              ? t('ratingCount', {count: ratingCount})
              : t('noRatings')}
          </MutedText>
        </Row>
      ),
    },
  ];
}
