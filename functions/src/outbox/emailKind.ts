import type {EmailFailure} from '@postnook/domain/emails/emailFailure';
import type {EmailKindName} from '@postnook/domain/emails/emailKindName';
import {DAY_MS} from '@postnook/domain/shared/time';
import type {Transaction} from 'firebase-admin/firestore';
import type {z} from 'zod';
import {
  hasAddress,
  type AddressedDraft,
  type Draft,
  type DraftContext,
  type PostnookDraftContext,
  type Sender,
} from '../mail/draft';
import {getOrganisation} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import type {EmailContent, OutboxEntry} from './outboxEntry';

export type EmailOutcome =
  /** `documentIds` are those that the delivered e-mail was drafted from. */
  | {status: 'sent'; documentIds: string[]}
  /** The e-mail was transmitted and no reply followed. The attempt's failure is recorded separately. */
  | {status: 'unconfirmed'; documentIds: string[]}
  | {status: 'failed'; failure: EmailFailure}
  | {status: 'cancelled'}
  | {status: 'requeued'};

/** The documents that a kind of e-mail is about, and that show what became of it. */
export interface EmailTopic<Content, Document> {
  findDocuments(dependencies: Dependencies, entry: OutboxEntry, content: Content): Promise<Document[]>;
  /** Runs in the transaction that updates the entry. Returns the id of an item that shows the failure, if any does. */
  recordOutcome(
    dependencies: Dependencies,
    transaction: Transaction,
    entry: OutboxEntry,
    content: Content,
    outcome: EmailOutcome,
  ): Promise<string | null>;
}

/**
 * Imports a template, which drafts the e-mail from the current documents or returns `null` when nothing is left to
 * send. The import is dynamic because React and the templates would otherwise slow the cold start of every function.
 */
type TemplateLoader<Context, Content, Document> = () => Promise<
  (context: Context, content: Content, documents: Document[]) => Promise<Draft | null>
>;

type EmailDefinition<Content, Document> = {
  name: EmailKindName;
  /** What the e-mail is about, as ids. Pending entries outlive a release, so a change needs a migration. */
  contentSchema: z.ZodType<Content>;
  /** Replaces the ids of the stored content that have changed since, before the topic and the template get it. */
  resolveContent?: (dependencies: Dependencies, content: NoInfer<Content>) => Promise<NoInfer<Content>>;
  /** Without a topic, a failure is listed by itself under Needs attention. */
  topic?: EmailTopic<NoInfer<Content>, Document>;
  /** A failure this long after the e-mail was queued is final. The default is a day. */
  retryPeriodMs?: number;
} & (
  | {sender: 'organisation'; loadTemplate: TemplateLoader<DraftContext, NoInfer<Content>, NoInfer<Document>>}
  | {sender: 'postnook'; loadTemplate: TemplateLoader<PostnookDraftContext, NoInfer<Content>, NoInfer<Document>>}
);

export interface DraftedEmail {
  draft: AddressedDraft;
  sender: Sender;
  documentIds: string[];
}

/** A definition as the outbox uses it, without the types of its content and documents. */
export interface EmailKind {
  name: EmailKindName;
  retryPeriodMs: number;
  draftEmail(dependencies: Dependencies, entry: OutboxEntry): Promise<DraftedEmail | null>;
  recordOutcome(
    dependencies: Dependencies,
    transaction: Transaction,
    entry: OutboxEntry,
    outcome: EmailOutcome,
  ): Promise<string | null>;
}

export function defineEmailKind<Content extends object, Document extends {id: string} = never>(
  definition: EmailDefinition<Content, Document>,
): EmailKind & {buildContent(content: Content): EmailContent} {
  const {name, contentSchema, topic, retryPeriodMs = DAY_MS} = definition;
  const {resolveContent = async (_dependencies, content) => content} = definition;

  async function runTemplate(context: PostnookDraftContext, content: Content, documents: Document[]) {
    if (definition.sender === 'postnook') {
      const template = await definition.loadTemplate();
      return {draft: await template(context, content, documents), sender: definition.sender};
    }
    const {dependencies, entry} = context;
    if (!entry.orgId) throw new Error(`An e-mail of kind ${name} requires orgId`);
    const organisation = await getOrganisation(dependencies.database, entry.orgId);
    const template = await definition.loadTemplate();
    return {draft: await template({...context, organisation}, content, documents), sender: organisation};
  }

  return {
    name,
    retryPeriodMs,
    buildContent: content => ({...content, kind: name}),

    async draftEmail(dependencies, entry) {
      const content = await resolveContent(dependencies, contentSchema.parse(entry.content));
      const documents = (await topic?.findDocuments(dependencies, entry, content)) ?? [];
      const {draft, sender} = await runTemplate({dependencies, entry}, content, documents);
      return draft && hasAddress(draft) ? {draft, sender, documentIds: documents.map(document => document.id)} : null;
    },

    async recordOutcome(dependencies, transaction, entry, outcome) {
      // Invalid content fails the attempt as `internal`, and that failure must still be recorded on the entry.
      const content = contentSchema.safeParse(entry.content).data;
      if (!topic || !content) return null;
      return topic.recordOutcome(
        dependencies,
        transaction,
        entry,
        await resolveContent(dependencies, content),
        outcome,
      );
    },
  };
}

export function getEmailKind({emailKinds}: Dependencies, {content}: Pick<OutboxEntry, 'content'>): EmailKind {
  const kind = emailKinds.find(({name}) => name === content.kind);
  if (!kind) throw new Error(`No e-mail kind named ${content.kind} is listed in emailKinds`);
  return kind;
}
