import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { UpgradeReason } from "./billing";
import type { MaintenanceKind, PhotoFields } from "./records";

export type TabParams = {
  Home: undefined;
  Firearms: undefined;
  Ammo: undefined;
  Sessions: undefined;
};

/** A form opened with `newRecordId` saves under that id and returns to the screen that chose it. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  FirearmDetail: { firearmId: string };
  FirearmForm: { firearmId?: string; newRecordId?: string };
  DispositionForm: { firearmId: string };
  AmmoDetail: { lotId: string };
  AmmoForm: { lotId?: string; newRecordId?: string; caliber?: string };
  ReceiptForm: { lotId: string; adjustmentId?: string };
  RecountForm: { lotId: string; adjustmentId?: string };
  SessionDetail: { sessionId: string };
  SessionForm: { sessionId?: string; repeatSessionId?: string; firearmId?: string };
  MaintenanceForm: {
    firearmId: string;
    eventId?: string;
    kind?: MaintenanceKind;
    part?: string | null;
  };
  ReminderForm: { firearmId: string; reminderId?: string };
  DueList: undefined;
  Statistics: undefined;
  Camera: undefined;
  PhotoViewer: { photos: PhotoFields[]; initialIndex: number };
  Settings: undefined;
  Backup: undefined;
  CreateVault: undefined;
  JoinVault: undefined;
  VaultCode: undefined;
  Transfer: undefined;
  SaveFile: undefined;
  RestoreFile: { fileName: string };
  Export: undefined;
  Import: undefined;
  Privacy: undefined;
  Licenses: undefined;
  Upgrade: { reason?: UpgradeReason };
};

export type StackProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackProps<"Tabs">
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParams {}
  }
}
