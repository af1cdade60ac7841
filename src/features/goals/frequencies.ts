export const FREQUENCY_PRESETS = [
  { value: 7, label: "Weekly" },
  { value: 14, label: "Every 2 weeks" },
  { value: 30, label: "Monthly" },
  { value: 90, label: "Quarterly" },
  { value: 365, label: "Yearly" },
];

export function formatFrequency(everyDays: number): string {
  if (everyDays === 1) return "Daily";
  const preset = FREQUENCY_PRESETS.find(({ value }) => value === everyDays);
  return preset?.label ?? `Every ${everyDays} days`;
}
