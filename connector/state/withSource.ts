import { openSource } from '../sources/openSource';
import type { Source } from '../sources/Source';
import type { Configuration } from './configuration';

export async function withSource<Result>(
  configuration: Pick<Configuration, 'source' | 'sourceOptions'>,
  work: (source: Source) => Promise<Result>,
): Promise<Result> {
  const source = await openSource(configuration.source, configuration.sourceOptions);
  try {
    return await work(source);
  } finally {
    await source.close();
  }
}
