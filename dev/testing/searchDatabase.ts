import type {Firestore} from 'firebase-admin/firestore';

/** Returns "path: match" for each document, in any collection of the project, whose id or JSON matches `pattern`. */
export async function searchDatabase(firestore: Firestore, pattern: RegExp): Promise<string[]> {
  const collections = await Promise.all((await firestore.listCollections()).map(collection => collection.get()));
  return collections
    .flatMap(({docs}) => docs)
    .flatMap(snapshot => {
      const json = JSON.stringify(snapshot.data(), (name, value) => (name === 'bytes' ? undefined : value));
      const match = `${snapshot.id} ${json}`.match(pattern);
      return match ? `${snapshot.ref.path}: ${match[0]}` : [];
    });
}
