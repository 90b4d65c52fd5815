import {useEffect} from 'react';
import {FormProvider, useForm} from 'react-hook-form';

import {Button} from '../../components/Button';
import {FormField} from '../../components/form/FormField';
import {MutedText, Stack} from '../../components/Layout';
import {ErrorNotice} from '../../components/Notice';
import {useFormSubmission} from '../../hooks/useFormSubmission';
import styles from './SignIn.module.css';

/** One step of signing in: a heading, one focused field and its button. */
export function SignInForm({
  title,
  description,
  field,
  defaultValue = '',
  submitLabel,
  onSubmit,
  children,
}) {
  const form = useForm({defaultValues: {[field.name]: defaultValue}});
  const submission = useFormSubmission(form, onSubmit);
  const {setFocus} = form;
  useEffect(() => setFocus(field.name), [setFocus, field.name]);

  return (
    <FormProvider {...form}>
      <Stack as="form" noValidate onSubmit={submission.handleSubmit}>
        <Stack gap={4}>
          <h2 className={styles.title}>{title}</h2>
          <MutedText as="p">{description}</MutedText>
        </Stack>
        <FormField {...field} />
        <ErrorNotice error={submission.error} />
        <Button
          type="submit"
          variant="primary"
          size="large"
          isPending={submission.isPending}>
          {submitLabel}
        </Button>
        {children}
      </Stack>
    </FormProvider>
  );
}
