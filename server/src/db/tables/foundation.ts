export interface FoundationTables {
  rateWindows: { key: string; uses: number; endsAt: Date };
}
