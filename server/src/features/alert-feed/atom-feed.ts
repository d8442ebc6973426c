import Joi from 'joi';
import { parseXmlDocument } from './xml-document';

export const MAX_FEED_ENTRY_COUNT = 100;

interface AtomEntry {
  updated: Date;
  link: { href: string; type?: string }[];
}

const feedSchema = Joi.object<{ feed: { entry: AtomEntry[] } }>({
  feed: Joi.object({
    entry: Joi.array()
      .single()
      .default([])
      .items(
        Joi.object({
          updated: Joi.date().iso().required(),
          link: Joi.array()
            .single()
            .default([])
            .items(Joi.object({ href: Joi.string().required(), type: Joi.string() })),
        }),
      ),
  }).required(),
});

/** Returns the absolute URLs of the newest CAP messages, newest first. */
export function parseAtomFeed(xml: string, feedUrl: string): string[] {
  const { feed } = parseXmlDocument(xml, feedSchema);
  return feed.entry
    .sort((first, second) => second.updated.getTime() - first.updated.getTime())
    .slice(0, MAX_FEED_ENTRY_COUNT)
    .flatMap(
      ({ link: links }) =>
        links.find((link) => link.type === 'application/cap+xml') ?? links.slice(0, 1),
    )
    .map((link) => new URL(link.href, feedUrl).href);
}
