import type { ComponentType } from 'react';

import { BrowseCardView } from '@/components/browsing/BrowseCardView';
import { BrowsingFailureCardView } from '@/components/browsing/BrowsingFailureCardView';
import { MonitorCardView } from '@/components/browsing/MonitorCardView';
import { WebPageCardView } from '@/components/browsing/WebPageCardView';
import { ImageCardView } from '@/components/images/ImageCardView';
import { WebhookEventCardView } from '@/components/integrations/WebhookEventCardView';
import { MapCardView } from '@/components/maps/MapCardView';
import { MemoryCardView } from '@/components/memory/MemoryCardView';
import type { MessagePublic } from '@/types/api.generated';

import { ApprovalCardView } from './ApprovalCardView';
import { HandoffCardView } from './HandoffCardView';
import { NoteCardView } from './NoteCardView';
import { ReminderCardView } from './ReminderCardView';
import { RoutineCardView } from './RoutineCardView';
import { ScreenLinkCardView } from './ScreenLinkCardView';
import { TaskCardView } from './TaskCardView';

type MessageCard = MessagePublic['cards'][number];
type CardKind = MessageCard['kind'];

export interface CardProps<Kind extends CardKind = CardKind> {
  card: Extract<MessageCard, { kind: Kind }>;
  message: MessagePublic;
}

/** A card whose kind has no renderer is not shown, so a newer server breaks no older app. */
export const CARD_RENDERERS: { [Kind in CardKind]?: ComponentType<CardProps<Kind>> } = {
  approval: ApprovalCardView,
  browse: BrowseCardView,
  browsing_failure: BrowsingFailureCardView,
  handoff: HandoffCardView,
  image: ImageCardView,
  map: MapCardView,
  memory: MemoryCardView,
  monitor: MonitorCardView,
  note: NoteCardView,
  reminder: ReminderCardView,
  routine: RoutineCardView,
  screen_link: ScreenLinkCardView,
  task: TaskCardView,
  web_page: WebPageCardView,
  webhook_event: WebhookEventCardView,
};
