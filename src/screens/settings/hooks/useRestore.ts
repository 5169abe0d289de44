import { restoreBackup } from '../../../app/backup/restoreBackup';
import { useAppDispatch } from '../../../app/core/hooks';
import { useServices } from '../../../app/core/services';
import { ignoreFailure } from '../../../lib/errors';
import { describeRestore } from '../logic/describeRestore';
import { type Transfer, useTransfer } from './useTransfer';

export function useRestore(): Transfer {
  const dispatch = useAppDispatch();
  const { files, pickers } = useServices();

  return useTransfer({
    busyTitle: 'Restoring',
    failureTitle: 'Nothing was restored',
    async work(options) {
      const picked = await pickers.pickFile('zip');
      if (!picked) return null;
      try {
        return describeRestore(await dispatch(restoreBackup(picked.uri, options)));
      } finally {
        await files.remove(picked.uri).catch(ignoreFailure);
      }
    },
  });
}
