import type { CodeKind } from "@kithline/domain/codes/codes";
import type { Contact } from "@kithline/domain/contacts/contact";
import type { TimelineEntry } from "@kithline/domain/timeline/entry";
import type { LucideIcon } from "lucide-react-native";
import { type ComponentType, createContext } from "react";
import type { PageProps, StackParams, TabParams } from "core/navigation/routes";

/** The points where one feature's screen shows other features' content, with the props of each. */
export interface SlotProps {
  /** Mounted for the whole session. For effects, so it renders nothing. */
  session: object;
  /** `MenuItem` rows of the sheet behind each tab's plus button. */
  newMenu: object;
  /** Cards at the top of Home that ask for a response. */
  homeNotices: object;
  homeSections: object;
  settings: object;
  /** Buttons that repair a refused write, above its Discard and Retry. */
  refusedWriteActions: { entryId: string };
  /** `MenuItem` rows that add contacts, after Scan QR. */
  addContactMenu: object;
  /** `Badge` elements under a contact's name. */
  contactBadges: { contact: Contact };
  /** `MenuItem` rows in a contact's More menu. */
  contactMenu: { contact: Contact };
  /** Sections of a contact's Details tab. */
  contactDetails: { contact: Contact };
  /** `MenuItem` rows that act on several contacts: a selection, a place or an event. */
  contactGroupMenu: { contacts: readonly Contact[] };
  /** Buttons in the sheet that edits a timeline entry. */
  entryActions: { entry: Omit<TimelineEntry, "ownerId"> };
  /** `MenuItem` rows in a circle's More menu. */
  circleMenu: { circleId: string };
  /** `MenuItem` rows in an event's More menu. */
  eventMenu: { event: { id: string; title: string; startAt: string } };
  /** The organizer's check-in figures, on an event's page. */
  eventCheckIns: { eventId: string };
}

export interface CodeSheetProps {
  code: string;
  /** True when `code` was scanned or typed in the scanner, false when a link delivered it. */
  isScanned: boolean;
}

type PageDefinition<Name extends keyof StackParams> = {
  component: ComponentType<PageProps<Name>>;
  /** The page's address in a browser. Omit it unless every parameter is a string. */
  path?: string;
};

/** Everything that one feature adds to the app. */
export interface AppFeature {
  pages?: { [Name in keyof StackParams]?: PageDefinition<Name> };
  tab?: {
    name: keyof TabParams;
    component: ComponentType;
    icon: LucideIcon;
    useBadgeCount?: () => number;
  };
  slots?: { [Name in keyof SlotProps]?: ComponentType<SlotProps[Name]> };
  /** The drawer content for a scanned, typed or linked code of each kind. */
  codeSheets?: { [Kind in CodeKind]?: ComponentType<CodeSheetProps> };
}

export const FeaturesContext = createContext<readonly AppFeature[]>([]);
