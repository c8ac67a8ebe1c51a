import {
  getUtcCalendarDate,
  type NightTimeInput,
  type NightTimeSolution,
  solveNightTime,
} from '@downroute/aviation';
import { useMemo, useState } from 'react';

export interface NightTimeForm {
  solution?: NightTimeSolution;
  bindField: (name: keyof NightTimeInput) => {
    value: string;
    onChange: (value: string) => void;
    hint?: string;
    error?: string;
  };
}

function getOnBlockNote({ offBlock, onBlock }: NightTimeInput): { hint?: string; error?: string } {
  if (offBlock.length < 5 || onBlock.length < 5) return {};
  if (onBlock === offBlock) return { error: 'Must differ from off blocks.' };
  return onBlock < offBlock ? { hint: 'Next day' } : {};
}

export function useNightTimeForm(): NightTimeForm {
  const [input, setInput] = useState<NightTimeInput>(() => ({
    departure: '',
    arrival: '',
    date: getUtcCalendarDate(new Date()),
    offBlock: '',
    onBlock: '',
  }));
  return {
    solution: useMemo(() => solveNightTime(input), [input]),
    bindField: (name) => ({
      value: input[name],
      onChange: (value) => setInput((previous) => ({ ...previous, [name]: value })),
      ...(name === 'onBlock' && getOnBlockNote(input)),
    }),
  };
}
