import { memo } from "react";
import { Pressable, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { AppText } from "../../components";
import {
  buildCalendarWeeks,
  INTENSITIES,
  type Intensity,
  type MonthGridDay,
} from "../../domain/statistics/heat-map";
import { DAYS_PER_WEEK } from "../../domain/statistics/week";
import type { HeatMap } from "../../services/statistics/activity-report";
import type { ActivityBucket } from "../../types/statistics";
import { formatDate } from "../../utils/format-date";

import { describeMonth } from "./format-statistics";
import { INTENSITY_COLORS } from "./intensity-colors";

const MONTHS_PER_PAGE = 12;
const MAX_WEEKS_PER_MONTH = 6;
const CELL_SIZE = 5;
const CELL_GAP = 1;
const CELL_PITCH = CELL_SIZE + CELL_GAP;
const GRID_WIDTH = DAYS_PER_WEEK * CELL_PITCH - CELL_GAP;
const GRID_HEIGHT = MAX_WEEKS_PER_MONTH * CELL_PITCH - CELL_GAP;

const buildCellPath = (weeks: MonthGridDay[][], intensity: Intensity): string =>
  weeks
    .flatMap((week, rowIndex) =>
      week.map((cell, columnIndex) =>
        cell.dayOfMonth !== null && cell.intensity === intensity
          ? `M${columnIndex * CELL_PITCH} ${rowIndex * CELL_PITCH}h${CELL_SIZE}v${CELL_SIZE}h-${CELL_SIZE}z`
          : "",
      ),
    )
    .join("");

type ThumbnailProps = { month: ActivityBucket; thresholds: HeatMap["thresholds"] };

/** One path for each intensity, because every SVG element is a native view. */
const MonthThumbnail = memo(function MonthThumbnail({ month, thresholds }: ThumbnailProps) {
  const weeks = buildCalendarWeeks(month, thresholds);

  return (
    <View className="pointer-events-none w-full" style={{ aspectRatio: GRID_WIDTH / GRID_HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}>
        {INTENSITIES.map((intensity) => {
          const path = buildCellPath(weeks, intensity);
          return (
            path !== "" && <Path key={intensity} d={path} fill={INTENSITY_COLORS[intensity].fill} />
          );
        })}
      </Svg>
    </View>
  );
});

/** Pages count back from the latest month, so the first page that is shown is a full one. */
const getPageMonths = (months: ActivityBucket[], month: ActivityBucket): ActivityBucket[] => {
  const pageIndex = Math.floor((months.length - 1 - months.indexOf(month)) / MONTHS_PER_PAGE);
  const endIndex = months.length - pageIndex * MONTHS_PER_PAGE;
  return months.slice(Math.max(0, endIndex - MONTHS_PER_PAGE), endIndex);
};

type Props = {
  heatMap: HeatMap;
  selectedMonth: ActivityBucket;
  onSelect: (month: ActivityBucket) => void;
};

/** Up to a year at a glance. A day is too small for a thumb here, so each month is one button. */
export const MonthOverview = ({
  heatMap: { months, thresholds },
  selectedMonth,
  onSelect,
}: Props) => (
  <View className="mb-2.5 flex-row flex-wrap justify-center gap-y-1">
    {getPageMonths(months, selectedMonth).map((month) => {
      const isSelected = month === selectedMonth;
      return (
        <Pressable
          key={month.start}
          role="button"
          aria-label={describeMonth(month)}
          aria-selected={isSelected}
          onPress={() => onSelect(month)}
          className={`items-center gap-0.5 border active:bg-divider ${
            months.length > 3 ? "w-[16.66%] p-[3px]" : "w-[33.33%] p-2"
          } ${isSelected ? "border-primary" : "border-transparent"}`}
        >
          <AppText
            variant="label"
            color={isSelected ? "primary" : "muted"}
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
          >
            {formatDate(month.start, "month")}
          </AppText>
          <MonthThumbnail month={month} thresholds={thresholds} />
        </Pressable>
      );
    })}
  </View>
);
