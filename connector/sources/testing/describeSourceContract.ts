import { describe } from 'vitest';

import { describeBlobContract } from './contract/blobContract';
import { describeConstraintContract } from './contract/constraintContract';
import { describeReadContract } from './contract/readContract';
import { describeSearchContract } from './contract/searchContract';
import { describeValueContract } from './contract/valueContract';
import { describeWriteContract } from './contract/writeContract';
import { createContractContext } from './contractSupport';
import type { SourceHarness } from './SourceHarness';

/** Declares the tests that every writable Source passes. */
export function describeSourceContract(harness: SourceHarness): void {
  const context = createContractContext(harness);
  describe('reading', () => describeReadContract(context));
  describe('search', () => describeSearchContract(context));
  describe('values', () => describeValueContract(context));
  describe('writing', () => describeWriteContract(context));
  if (context.hasCapability('blobs')) describe('blobs', () => describeBlobContract(context));
  if (context.hasCapability('constraints')) {
    describe('constraints', () => describeConstraintContract(context));
  }
}
