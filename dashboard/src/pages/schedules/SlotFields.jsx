import {enums} from '@saaf/api-client';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {SelectField} from '../../components/fields/Select';
import {FormField} from '../../components/form/FormField';
import {Columns} from '../../components/Layout';
import {SourceField} from '../../components/records/SourceField';
import {createOptions} from '../../utils/createOptions';
import {AreaField} from './AreaField';
import {CheckboxRow} from './CheckboxRow';

const weekdaysFromMonday = [1, 2, 3, 4, 5, 6, 0];
const weeksOfMonth = [1, 2, 3, 4, 5];

/** The fields of a slot, with `weekdays` for `weekday` if `hasSeveralWeekdays`. */
export function SlotFields({hasSeveralWeekdays = false}) {
  const {t} = useTranslation('schedules');
  const recurrence = useWatch({name: 'recurrence'});
  return (
    <>
      <FormField name="areaId" as={AreaField} label={t('area.label')} />
      <Columns>
        <FormField
          name="wasteType"
          as={SelectField}
          label={t('wasteType')}
          options={createOptions(t, 'wasteTypes', enums.WasteType)}
        />
        <FormField name="startTime" type="time" label={t('startTime')} />
      </Columns>
      {hasSeveralWeekdays ? (
        <FormField
          name="weekdays"
          as={CheckboxRow}
          label={t('days')}
          options={createOptions(t, 'shortWeekdays', weekdaysFromMonday)}
        />
      ) : (
        <FormField
          name="weekday"
          as={SelectField}
          label={t('day')}
          options={createOptions(t, 'weekdays', weekdaysFromMonday)}
        />
      )}
      <FormField
        name="recurrence"
        as={SelectField}
        label={t('recurrence')}
        hint={
          recurrence === 'every_other_week' ? t('alternateHint') : undefined
        }
        options={createOptions(t, 'recurrences', enums.Recurrence)}
      />
      {recurrence === 'nth_weekday' && (
        <FormField
          name="weeksOfMonth"
          as={CheckboxRow}
          label={t('weeksOfMonth')}
          options={createOptions(t, 'weeks', weeksOfMonth)}
        />
      )}
      <Columns>
        <FormField name="validFrom" type="date" label={t('validFrom')} />
        <FormField name="validTo" type="date" label={t('validTo')} isOptional />
      </Columns>
      <SourceField />
    </>
  );
}
