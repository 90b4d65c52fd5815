import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffectEvent, useLayoutEffect, useState} from 'react';

import {useApi} from '../../hooks/useApi';

const maxFileBytes = 50 * 1024 * 1024;
/** The server's deadline for a step; a large file takes a while to check. */
const stepTimeoutMs = 300_000;

/** The steps of an import, in order. */
export const stepNames = ['file', 'columns', 'preview', 'done'];

/**
 * Holds one import of `kind`: the uploaded file, its settings, and a mutation
 * per step. The current step is the first whose mutation has no result.
 */
export function useImportFlow(kind) {
  const api = useApi();
  const queryClient = useQueryClient();
  const [settings, setSettings] = useState({mapping: {}});
  const [uploadedFraction, setUploadedFraction] = useState(0);

  const upload = useMutation({
    mutationFn(file) {
      if (file.size > maxFileBytes) {
        return Promise.reject({code: 'file_too_large'});
      }
      setUploadedFraction(0);
      return api.uploadImport({
        query: {kind, fileName: file.name},
        body: file,
        timeoutMs: stepTimeoutMs,
        onProgress: setUploadedFraction,
      });
    },
    onSuccess: file => setSettings({mapping: file.suggestedMapping}),
  });
  const request = {
    path: {id: upload.data?.id},
    body: settings,
    timeoutMs: stepTimeoutMs,
  };
  const preview = useMutation({mutationFn: () => api.previewImport(request)});
  const commit = useMutation({
    mutationFn: () => api.commitImport(request),
    onSuccess() {
      queryClient.invalidateQueries();
    },
  });

  const restart = () => [commit, preview, upload].forEach(step => step.reset());
  // An upload belongs to one kind, and a link or Back can change `kind`.
  const restartForKind = useEffectEvent(restart);
  useLayoutEffect(() => restartForKind(), [kind]);

  const finishedCount = [upload, preview, commit].filter(
    mutation => mutation.isSuccess,
  ).length;
  return {
    kind,
    stepName: stepNames[finishedCount],
    upload,
    uploadedFraction,
    preview,
    commit,
    settings,
    setSettings,
    returnToColumns: () => [commit, preview].forEach(step => step.reset()),
    restart,
  };
}
