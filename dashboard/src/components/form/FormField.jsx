import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {translateFieldError} from '../../services/errorMessages';
import {validateValue} from '../../utils/validateValue';
import {TextField} from '../fields/TextField';

/**
 * Connects a field component to the surrounding form.
 *
 * @param {object} props
 * @param {string} props.name The property's name in the request body.
 * @param {import('react').ElementType} [props.as] The field component; TextField by default.
 * @param {object} [props.constraints] The property's entry in the API client's `constraints`.
 * @param {boolean} [props.isOptional]
 */
export function FormField({
  name,
  as: Component = TextField,
  constraints,
  isOptional = false,
  ...componentProps
}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    name,
    rules: {
      validate: value => {
        const fieldError = validateValue(value, {...constraints, isOptional});
        return fieldError ? translateFieldError(t, fieldError) : true;
      },
    },
  });
  return (
    <Component
      {...field}
      isOptional={isOptional}
      error={fieldState.error?.message}
      {...componentProps}
    />
  );
}
