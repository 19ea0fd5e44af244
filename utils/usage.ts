import type { Language } from '@/constants/languages';
import type { AgentPublic, DailyUsagePublic, UsageReport } from '@/types/api.generated';

export interface DayUsage {
  day: string;
  totalTokens: number;
  /** A part of `totalTokens`. */
  backgroundTokens: number;
}

export interface AgentUsage {
  /** Null for the sum of all deleted agents. */
  agent: AgentPublic | null;
  days: DayUsage[];
  todayTokens: number;
  totalTokens: number;
}

const sumNumbers = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

function buildAgentUsage(
  agent: AgentPublic | null,
  dates: string[],
  entries: DailyUsagePublic[],
): AgentUsage {
  const days = dates.map((day) => {
    const dayEntries = entries.filter((entry) => entry.day === day);
    return {
      day,
      totalTokens: sumNumbers(dayEntries.map((entry) => entry.inputTokens + entry.outputTokens)),
      backgroundTokens: sumNumbers(dayEntries.map((entry) => entry.backgroundTokens)),
    };
  });
  const dailyTotals = days.map((day) => day.totalTokens);
  return {
    agent,
    days,
    todayTokens: dailyTotals.at(-1) ?? 0,
    totalTokens: sumNumbers(dailyTotals),
  };
}

/** Returns the agents that used tokens, highest use first. */
export function groupUsageByAgent(
  { days, entries }: UsageReport,
  agents: readonly AgentPublic[],
): AgentUsage[] {
  const agentsById = new Map(agents.map((agent) => [agent.id, agent]));
  return [...agents, null]
    .map((agent) => {
      const agentEntries = entries.filter(
        ({ agentId }) => (agentsById.get(agentId) ?? null) === agent,
      );
      return buildAgentUsage(agent, days, agentEntries);
    })
    .filter((usage) => usage.totalTokens > 0)
    .sort((first, second) => second.totalTokens - first.totalTokens);
}

/** Formats as in "950", "12.5K" and "1.2M". Hermes on iOS lacks Intl's compact notation. */
export function formatTokenCount(tokenCount: number, language: Language): string {
  const roundedCount = Number(tokenCount.toPrecision(3));
  if (roundedCount >= 1_000_000) return `${(roundedCount / 1_000_000).toLocaleString(language)}M`;
  if (roundedCount >= 1_000) return `${(roundedCount / 1_000).toLocaleString(language)}K`;
  return String(roundedCount);
}
