export interface ServerLimits {
  /** Counted by device, or by address for a request without a valid token. */
  requestsPerMinute: number;
  /** Counted by address. A successful pairing is not counted. */
  wrongPairingCodesPerMinute: number;
  heldRequestsPerDevice: number;
  stagedUploadsPerDevice: number;
  stagedBytesPerDevice: number;
}

export const DEFAULT_SERVER_LIMITS: ServerLimits = {
  requestsPerMinute: 60_000,
  wrongPairingCodesPerMinute: 10,
  heldRequestsPerDevice: 32,
  stagedUploadsPerDevice: 200,
  stagedBytesPerDevice: 256 * 1024 * 1024,
};
