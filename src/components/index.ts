export { AppText } from "./app-text/AppText";
export { Artwork } from "./artwork/Artwork";
export { Badge } from "./badge/Badge";
export { Button } from "./button/Button";
export { ButtonRow } from "./button/ButtonRow";
export { IconButton } from "./button/IconButton";
export { Card } from "./card/Card";
export { CenteredMessage } from "./centered-message/CenteredMessage";
export { Chip } from "./chip/Chip";
export { RadioChips } from "./chip/RadioChips";
export { DeleteRecordButton } from "./delete-record-button/DeleteRecordButton";
export { requestConfirmation } from "./dialog/request-confirmation";
export { requestEraseConfirmation } from "./dialog/request-erase-confirmation";
export { Divider } from "./divider/Divider";
export { EmptyListMessage } from "./empty-list-message/EmptyListMessage";
export { type Fact, FactList } from "./fact-list/FactList";
export { FieldFrame } from "./form/FieldFrame";
export { FormScreen } from "./form/FormScreen";
export { FormScrollView, useFieldReveal } from "./form/FormScrollView";
export { NewPassphraseFields } from "./form/NewPassphraseFields";
export { QuantityField } from "./form/QuantityField";
export {
  CaliberField,
  DateField,
  FirearmField,
  RadioField,
  ToggleField,
} from "./form/select-fields";
export { SelectField, useSelectController } from "./form/SelectField";
export {
  CountField,
  MoneyField,
  NotesField,
  SecretField,
  SuggestingField,
} from "./form/text-fields";
export { TextField } from "./form/TextField";
export { useGuardedSave } from "./form/use-guarded-save";
export { HistoryList } from "./history-list/HistoryList";
export { HistoryRow } from "./history-row/HistoryRow";
export { SessionRow } from "./history-row/SessionRow";
export { Icon } from "./icon/Icon";
export type { IconName } from "./icon/icon-paths";
export { InlineMessage } from "./inline-message/InlineMessage";
export { LinkRow } from "./link-row/LinkRow";
export { Meter } from "./meter/Meter";
export { NotesSection } from "./notes-section/NotesSection";
export { Notice } from "./notice/Notice";
export { OptionRow } from "./option-row/OptionRow";
export { OverlayHost } from "./overlay/OverlayHost";
export { Panel } from "./panel/Panel";
export { PhotoSection } from "./photos/PhotoGrid";
export { PhotosField } from "./photos/PhotosField";
export { StoredImage } from "./photos/StoredImage";
export { ProgressPanel } from "./progress-panel/ProgressPanel";
export { PromptPanel } from "./prompt-panel/PromptPanel";
export { PropertyList } from "./property-list/PropertyList";
export { QueryFallback } from "./query-fallback/QueryFallback";
export { REMINDER_COLORS, ReminderBadge, ReminderMeter } from "./reminder-status/ReminderStatus";
export { Scanlines } from "./scanlines/Scanlines";
export { ScheduleDisclaimer, ScheduleOption } from "./schedule-option/ScheduleOption";
export { FallbackScreen } from "./screen/FallbackScreen";
export { PAGE_SCROLL_PROPS } from "./screen/page-scroll-props";
export { StackScreen } from "./screen/StackScreen";
export { StandaloneScreen } from "./screen/StandaloneScreen";
export { TabScreen } from "./screen/TabScreen";
export { SectionHeader } from "./section-header/SectionHeader";
export { SegmentedTabs } from "./segmented-tabs/SegmentedTabs";
export { TAB_ROLE } from "./segmented-tabs/tab-role";
export { requestCaliber } from "./sheet/request-caliber";
export { requestDate } from "./sheet/request-date";
export { requestFirearm } from "./sheet/request-firearm";
export { type Option, requestOption } from "./sheet/request-option";
export { Sheet } from "./sheet/Sheet";
export { Stat, StatRow } from "./stat/Stat";
export { StockChange } from "./stock-change/StockChange";
export { getStockColor, StockBadge, StockMeter } from "./stock-level/StockLevel";
export { SearchBox } from "./text-box/SearchBox";
export { TextBox } from "./text-box/TextBox";
export { ToggleRow } from "./toggle-row/ToggleRow";
