import type { Account } from '@/services/account/account';
import type { ResponseBody } from '@/types/api';
import type { ModelKeyCreate, ModelKeyStatus, ModelPublic } from '@/types/api.generated';

const PATH = '/me/model-key';

export const MODEL_KEY_QUERY_KEY = ['model-key'];

export async function fetchModelKeyStatus(account: Account): Promise<ModelKeyStatus> {
  return (await account.api.get<ModelKeyStatus>(PATH)).data;
}

/** Sends the key directly: the outbox would write it to device storage. */
export async function saveModelKey(account: Account, body: ModelKeyCreate): Promise<void> {
  const { data } = await account.api.put<ModelKeyStatus>(PATH, body);
  account.queryClient.setQueryData(MODEL_KEY_QUERY_KEY, data);
}

export async function changeModel(account: Account, model: string): Promise<void> {
  const { data } = await account.api.patch<ModelKeyStatus>(PATH, { model });
  account.queryClient.setQueryData(MODEL_KEY_QUERY_KEY, data);
}

export async function removeModelKey(account: Account): Promise<void> {
  await account.api.delete(PATH);
  account.queryClient.setQueryData<ModelKeyStatus>(
    MODEL_KEY_QUERY_KEY,
    (status) => status && { ...status, key: null },
  );
}

export async function fetchModels(account: Account): Promise<ModelPublic[]> {
  const { data } = await account.api.get<ResponseBody<'/me/model-key/models', 'get'>>(
    `${PATH}/models`,
  );
  return data.items;
}

export async function testModelKey(account: Account): Promise<void> {
  await account.api.post(`${PATH}/test`);
}
