import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { signInWithMail, type MailProof } from '../services/auth/signIn';
import { SEND_MAGIC_LINK } from '../types/callables/magicLink';
import { useCall } from './useCall';
import { useLanguage } from './useLanguage';

export function useSendMagicLink(): UseMutationResult<unknown, Error, string> {
  const call = useCall();
  const language = useLanguage();
  return useMutation({
    networkMode: 'always',
    mutationFn: (email) => call(SEND_MAGIC_LINK, { email, language }),
  });
}

export function useSignInWithMail(): UseMutationResult<void, Error, MailProof> {
  const { firebase } = useServices();
  return useMutation({ networkMode: 'always', mutationFn: (proof) => signInWithMail(firebase, proof) });
}
