export interface SourceRepository {
  /** The repository's directory in the sources directory. */
  directory: string;
  /** The repository's path under the git base URL. */
  name: string;
  commit: string;
  /** The files and directories that the builder reads, relative to the repository's root. */
  paths: string[];
}

export const TEXT_REPOSITORIES: SourceRepository[] = [
  {
    directory: 'tatoeba',
    name: '13luoyu/Transformer-machine-translation',
    commit: 'aa43963320ccfacebd1d3542deae559bbca58d03',
    paths: ['cmn.txt'],
  },
];

export const AUDIO_REPOSITORIES: SourceRepository[] = [
  {
    directory: 'audio-cmn',
    name: 'hugolpz/audio-cmn',
    commit: 'ff9ed3d0c631195bd2c06f39450f3264c7124040',
    paths: ['64k/hsk', '64k/syllabs'],
  },
  {
    directory: 'tone-tower',
    name: 'tone-tower/tone-tower',
    commit: 'b7a94bdcc832d6927d46eeba7cf2bb34660e3ab1',
    paths: ['audio/cmn'],
  },
  {
    directory: 'mandarin-sentence-audio',
    name: 'fbngrm/mandarin-sentence-audio',
    commit: 'b66137da3f3aba8615649a4f2b03804f564dc643',
    paths: ['audio/aishell3'],
  },
];
