const SAMPLE_TITLES = [
  "Take out recycling",
  "Print the tickets",
  "Submit expenses",
  "Fix the bike light",
  "Reply to the landlord",
  "Back up the laptop",
  "Order printer ink",
  "Return library books",
  "Book a table at the café",
  "Pay the electricity bill",
  "Pick up the dry cleaning",
  "Send Zoë the photos",
  "Descale the kettle",
  "Review the contract",
  "Buy a birthday card",
  "Cancel the free trial",
  "Check the tire pressure",
] as const;

export function getSampleTitle(index: number): string {
  return SAMPLE_TITLES[index % SAMPLE_TITLES.length] ?? SAMPLE_TITLES[0];
}
