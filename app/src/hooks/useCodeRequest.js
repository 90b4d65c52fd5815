import {millisecondsInSecond} from 'date-fns/constants';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useRequestOtpMutation} from '../store/accountApi';

/**
 * Requests sign-in codes. `requestCode(input)` resolves to `{destination, resendAtMs}`,
 * or to null on failure. During the resend delay it returns the previous result for the same
 * input, so that going back and forward again does not hit the send limit.
 */
export function useCodeRequest() {
  const {i18n} = useTranslation();
  const [requestOtp, {isLoading, error, reset}] = useRequestOtpMutation();
  const previousRequest = useRef(null);

  async function requestCode(input) {
    const previous = previousRequest.current;
    if (
      previous?.input === input &&
      Date.now() < previous.challenge.resendAtMs
    ) {
      return previous.challenge;
    }
    const {data} = await requestOtp({
      destination: input,
      language: i18n.language,
    });
    if (!data) {
      return null;
    }
    const challenge = {
      destination: data.destination,
      resendAtMs: Date.now() + data.resendAfterSeconds * millisecondsInSecond,
    };
    previousRequest.current = {input, challenge};
    return challenge;
  }

  return {requestCode, isLoading, error, clearError: reset};
}
