import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Side } from '@/domain/result/follicles';
import { parseFollicleSizes } from '@/domain/result/follicleSizes';
import {
  MAX_ENDOMETRIUM_MM,
  MAX_FOLLICLE_SIZE_MM,
  MAX_FOLLICLES_PER_SIDE,
  MIN_FOLLICLE_SIZE_MM,
  type FollicleScan,
} from '@/domain/result/types';
import { localDateSchema } from '@/domain/time/types';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

const ovarySchema = z.object({
  sizesMm: z.array(z.number()),
  /** A size that has been typed and is not a chip yet. */
  sizeText: z.string(),
  smallCountText: z.string(),
});

const scanFormSchema = z.object({
  scannedOn: localDateSchema,
  left: ovarySchema,
  right: ovarySchema,
  liningText: z.string(),
  note: z.string(),
});

type OvaryValues = z.infer<typeof ovarySchema>;
export type FollicleScanValues = z.infer<typeof scanFormSchema>;

/** Returns a function that gives an ovary's sizes with the typed ones added, or an error message. */
export function useTypedSizeParser(): (ovary: OvaryValues) => number[] | string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return ({ sizesMm, sizeText }) => {
    const typedSizes = parseFollicleSizes(sizeText);
    if (!Array.isArray(typedSizes)) {
      return t(`result.follicleForm.problem.${typedSizes.code}`, {
        text: typedSizes.text,
        example: formatNumber(12.5),
        min: MIN_FOLLICLE_SIZE_MM,
        max: MAX_FOLLICLE_SIZE_MM,
      });
    }
    return sizesMm.length + typedSizes.length > MAX_FOLLICLES_PER_SIDE
      ? t('result.follicleForm.problem.tooMany', { max: MAX_FOLLICLES_PER_SIDE })
      : [...sizesMm, ...typedSizes];
  };
}

function isBlankOvary({ sizesMm, sizeText, smallCountText }: OvaryValues): boolean {
  return sizesMm.length === 0 && `${sizeText}${smallCountText}`.trim() === '';
}

function addIssue(context: z.RefinementCtx, message: string, path: string[] = []): never {
  context.addIssue({ code: 'custom', message, path });
  return z.NEVER;
}

function useScanSchema() {
  const { t } = useTranslation();
  const { parseNumber } = useFormatter();
  const parseTypedSizes = useTypedSizeParser();

  function parseOvary(ovary: OvaryValues, context: z.RefinementCtx) {
    const sizesMm = parseTypedSizes(ovary);
    const smallCount = parseNumber(ovary.smallCountText.trim() || '0');
    if (typeof sizesMm === 'string') {
      return addIssue(context, sizesMm, ['sizeText']);
    }
    if (smallCount === null || !Number.isInteger(smallCount)) {
      return addIssue(context, t('result.follicleForm.problem.notCount'), ['smallCountText']);
    }
    if (sizesMm.length + smallCount > MAX_FOLLICLES_PER_SIDE) {
      const message = t('result.follicleForm.problem.tooMany', { max: MAX_FOLLICLES_PER_SIDE });
      return addIssue(context, message, ['smallCountText']);
    }
    return { sizesMm, smallCount, isBlank: isBlankOvary(ovary) };
  }

  function parseLining(text: string, context: z.RefinementCtx): number | null {
    const sizeMm = parseNumber(text);
    const isInRange = sizeMm !== null && sizeMm > 0 && sizeMm <= MAX_ENDOMETRIUM_MM;
    return isInRange || text.trim() === ''
      ? sizeMm
      : addIssue(context, t('result.follicleForm.problem.lining', { max: MAX_ENDOMETRIUM_MM }));
  }

  return scanFormSchema
    .extend({
      left: ovarySchema.transform(parseOvary),
      right: ovarySchema.transform(parseOvary),
      liningText: z.string().transform(parseLining),
    })
    .transform(({ scannedOn, left, right, liningText: endometriumMm, note }, context) => {
      if (left.isBlank && right.isBlank && endometriumMm === null && note.trim() === '') {
        return addIssue(context, t('result.follicleForm.problem.blank'), ['left', 'sizeText']);
      }
      return {
        scannedOn,
        leftSizesMm: left.sizesMm,
        rightSizesMm: right.sizesMm,
        leftSmallCount: left.smallCount,
        rightSmallCount: right.smallCount,
        endometriumMm,
        note: note.trim() || null,
      };
    });
}

/** The form of a new scan, or of the saved `scan`. A size still being typed is saved with the rest. */
export function useFollicleScanForm(scan: FollicleScan | undefined) {
  const { formatNumberInput } = useFormatter();
  const today = useToday();

  function getOvaryValues(side: Side): OvaryValues {
    const smallCount = scan?.[`${side}SmallCount`];
    return {
      sizesMm: scan?.[`${side}SizesMm`] ?? [],
      sizeText: '',
      smallCountText: smallCount ? formatNumberInput(smallCount) : '',
    };
  }

  return useForm({
    resolver: zodResolver(useScanSchema()),
    // A size is checked when it is added, not while its digits are being typed.
    reValidateMode: 'onBlur',
    defaultValues: {
      scannedOn: scan?.scannedOn ?? today,
      left: getOvaryValues('left'),
      right: getOvaryValues('right'),
      liningText: scan?.endometriumMm ? formatNumberInput(scan.endometriumMm) : '',
      note: scan?.note ?? '',
    },
  });
}
