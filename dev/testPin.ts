/** The PIN of the sample vaults and of every vault that a test creates. */
export const TEST_PIN = '482913';
