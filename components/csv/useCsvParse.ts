import { useEffect, useState } from 'react';

import { useCurrentDate } from '@/context/storesContext';
import { parseEntriesCsv } from '@/lib/csv/parseEntriesCsv';
import type { Answers } from '@/lib/csv/questions';
import type { ParseResult } from '@/lib/csv/types';

interface CsvParse {
  /** The latest finished result; undefined during the first parse. */
  result: ParseResult | undefined;
  /** True while `result` belongs to earlier answers. */
  isStale: boolean;
  completedFraction: number;
}

export function useCsvParse(csvText: string, answers: Answers): CsvParse {
  const currentDate = useCurrentDate();
  const [finishedParse, setFinishedParse] = useState<{ answers: Answers; result: ParseResult }>();
  const [completedFraction, setCompletedFraction] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    // The timer lets the progress screen appear before the parse starts.
    const timer = setTimeout(() => {
      void parseEntriesCsv(csvText, {
        ...answers,
        currentDate,
        onProgress: setCompletedFraction,
      }).then((result) => {
        if (isCurrent) setFinishedParse({ answers, result });
      });
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [csvText, answers, currentDate]);

  return {
    result: finishedParse?.result,
    isStale: finishedParse?.answers !== answers,
    completedFraction,
  };
}
