/** Entry n migrates the schema from `user_version` n to n + 1. Released entries never change. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE series (
    id TEXT PRIMARY KEY,
    bestOf INTEGER NOT NULL CHECK (bestOf IN (3, 5, 7)),
    isOpen INTEGER NOT NULL CHECK (isOpen IN (0, 1))
  ) STRICT, WITHOUT ROWID;

  CREATE INDEX series_open ON series (isOpen) WHERE isOpen = 1;

  CREATE TABLE match (
    id TEXT PRIMARY KEY,
    gameType TEXT NOT NULL,
    player1Name TEXT NOT NULL,
    player2Name TEXT NOT NULL,
    -- The two name keys in ascending order, and the player (1 or 2) whom lowKey belongs to.
    lowKey TEXT NOT NULL,
    highKey TEXT NOT NULL CHECK (highKey <> lowKey),
    lowPlayer INTEGER NOT NULL CHECK (lowPlayer IN (1, 2)),
    target INTEGER NOT NULL CHECK (target BETWEEN 1 AND 999),
    startingTarget INTEGER NOT NULL CHECK (startingTarget BETWEEN 1 AND target),
    score1 INTEGER NOT NULL CHECK (score1 >= 0),
    score2 INTEGER NOT NULL CHECK (score2 >= 0),
    status TEXT NOT NULL CHECK (status IN ('in_progress', 'won', 'saved')),
    winner INTEGER CHECK (winner IN (1, 2)),
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    updatedAt TEXT NOT NULL,
    sidesSwapped INTEGER NOT NULL CHECK (sidesSwapped IN (0, 1)),
    starter INTEGER NOT NULL CHECK (starter IN (1, 2)),
    scoring TEXT NOT NULL CHECK (json_valid(scoring)),
    seriesId TEXT REFERENCES series (id),
    gameNumber INTEGER CHECK ((gameNumber IS NULL) = (seriesId IS NULL)),
    CHECK ((status = 'in_progress') = (winner IS NULL)),
    CHECK ((status = 'in_progress') = (endedAt IS NULL))
  ) STRICT;

  CREATE UNIQUE INDEX match_one_unfinished ON match (status <> 'saved') WHERE status <> 'saved';

  -- The trailing columns let searches and rivalry counts run on an index alone.
  CREATE INDEX match_by_end ON match (status, endedAt, updatedAt, id, lowKey, highKey);
  CREATE INDEX match_by_game ON match (status, gameType, endedAt, updatedAt, id, lowKey, highKey);
  CREATE INDEX match_by_pair ON match (
    status, lowKey, highKey, endedAt, updatedAt, id,
    lowPlayer, winner, gameType, score1, score2, seriesId
  );
  CREATE INDEX match_by_series ON match (seriesId, status, endedAt, updatedAt, id, winner)
    WHERE seriesId IS NOT NULL;

  CREATE TABLE score_event (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    matchId TEXT NOT NULL REFERENCES match (id) ON DELETE CASCADE,
    player INTEGER NOT NULL CHECK (player IN (1, 2)),
    delta INTEGER NOT NULL CHECK (delta IN (1, -1)),
    at TEXT NOT NULL
  ) STRICT;

  CREATE INDEX score_event_by_match ON score_event (matchId);

  CREATE TABLE visit (
    matchId TEXT NOT NULL REFERENCES match (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    player INTEGER NOT NULL CHECK (player IN (1, 2)),
    scored INTEGER NOT NULL CHECK (scored BETWEEN 0 AND 180),
    darts INTEGER NOT NULL CHECK (darts BETWEEN 1 AND 3),
    bust INTEGER NOT NULL CHECK (bust = 0 OR (bust = 1 AND scored = 0)),
    PRIMARY KEY (matchId, position)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE round (
    matchId TEXT NOT NULL REFERENCES match (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    in1 INTEGER NOT NULL CHECK (in1 >= 0),
    on1 INTEGER NOT NULL CHECK (on1 BETWEEN 0 AND 4 - in1),
    in2 INTEGER NOT NULL CHECK (in2 >= 0),
    on2 INTEGER NOT NULL CHECK (on2 BETWEEN 0 AND 4 - in2),
    dropped INTEGER NOT NULL CHECK (dropped IN (0, 1)),
    PRIMARY KEY (matchId, position)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL CHECK (json_valid(value))
  ) STRICT, WITHOUT ROWID;
  `,
];
