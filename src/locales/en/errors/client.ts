/** Failures of a request that received no response. */
export const clientErrors = {
  network_error:
    "We couldn't reach Florin. Check your connection and try again.",
  timeout: 'Florin took too long to answer. Try again.',
};
