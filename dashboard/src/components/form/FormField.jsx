import {useRef} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {translateFieldError} from '../../services/errorMessages';
import {validateValue} from '../../utils/validateValue';
import {NumberField, TextField} from '../fields/TextField';

const typedFields = [TextField, NumberField];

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
  const elementRef = useRef(null);
  const {field, fieldState} = useController({
    name,
    rules: {
      validate: value => {
        // A half-typed date or number has the same value as an empty field.
        const fieldError = elementRef.current?.validity.badInput
          ? {code: 'invalid'}
          : validateValue(value, {...constraints, isOptional});
        if (
          fieldError?.code === 'required' &&
          !typedFields.includes(Component)
        ) {
          return t(
            Array.isArray(value) ? 'errors:chooseSome' : 'errors:chooseOne',
          );
        }
        return fieldError ? translateFieldError(t, fieldError) : true;
      },
    },
  });
  return (
    <Component
      {...field}
      ref={element => {
        elementRef.current = element;
        field.ref(element);
      }}
      isOptional={isOptional}
      error={fieldState.error?.message}
      {...componentProps}
    />
  );
}
