CREATE EXTENSION IF NOT EXISTS btree_gin WITH SCHEMA public;


CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;


CREATE TABLE public.artefacts (
    id uuid NOT NULL,
    "userId" uuid NOT NULL,
    "botId" uuid NOT NULL,
    type text NOT NULL,
    title text NOT NULL,
    topic text NOT NULL,
    payload json NOT NULL,
    "payloadBytes" integer NOT NULL,
    building boolean NOT NULL,
    "questionCount" integer,
    "createdAt" timestamp with time zone NOT NULL,
    shared boolean DEFAULT false NOT NULL,
    "replacedById" uuid
);


CREATE TABLE public.attempts (
    id uuid NOT NULL,
    "userId" uuid NOT NULL,
    "botId" uuid NOT NULL,
    "artefactId" uuid,
    title text NOT NULL,
    topic text NOT NULL,
    answers integer[] NOT NULL,
    "questionIndexes" integer[],
    correct integer NOT NULL,
    total integer NOT NULL,
    score integer,
    "correctBeforeReports" integer NOT NULL,
    "timerSec" integer,
    "durationSec" integer NOT NULL,
    "finishedAt" timestamp with time zone NOT NULL,
    day date NOT NULL,
    seq integer NOT NULL
);


CREATE TABLE public.bots (
    id uuid NOT NULL,
    "ownerId" uuid NOT NULL,
    name text NOT NULL,
    subject text NOT NULL,
    level text NOT NULL,
    style text NOT NULL,
    goals text NOT NULL,
    instructions text NOT NULL,
    colour text NOT NULL,
    icon text NOT NULL,
    "isLesson" boolean DEFAULT false NOT NULL,
    "joinCode" text,
    "createdAt" timestamp with time zone NOT NULL,
    "hintsFirst" boolean DEFAULT true NOT NULL
);


CREATE TABLE public.changes (
    "userId" uuid NOT NULL,
    kind text NOT NULL,
    "recordId" text NOT NULL,
    seq integer NOT NULL,
    "parentBotId" uuid
);


CREATE TABLE public.claims (
    id uuid NOT NULL,
    "messageId" uuid NOT NULL,
    "userId" uuid NOT NULL,
    "botId" uuid NOT NULL,
    "chargedDay" date NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL
);


CREATE TABLE public.memory_rewrites (
    id uuid NOT NULL,
    "userId" uuid NOT NULL,
    "botId" uuid NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL
);


CREATE TABLE public.messages (
    id uuid NOT NULL,
    "userId" uuid NOT NULL,
    "botId" uuid NOT NULL,
    seq integer NOT NULL,
    role text NOT NULL,
    text text NOT NULL,
    status text NOT NULL,
    "replyToId" uuid,
    stopped boolean NOT NULL,
    refusal text,
    "createdAt" timestamp with time zone NOT NULL,
    request json,
    "artefactId" uuid,
    citations jsonb DEFAULT '[]'::jsonb NOT NULL
);


CREATE TABLE public.migrations (
    id integer NOT NULL,
    "timestamp" bigint NOT NULL,
    name character varying NOT NULL
);


CREATE SEQUENCE public.migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;


ALTER SEQUENCE public.migrations_id_seq OWNED BY public.migrations.id;


CREATE TABLE public.model_days (
    date date NOT NULL,
    "reservedCalls" integer NOT NULL
);


CREATE TABLE public.notes (
    id uuid NOT NULL,
    "userId" uuid NOT NULL,
    "botId" uuid,
    "messageId" uuid,
    text text NOT NULL,
    "foldedText" text NOT NULL,
    revision uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "updatedAt" timestamp with time zone NOT NULL
);


CREATE TABLE public.passages (
    "sourceId" uuid NOT NULL,
    "position" integer NOT NULL,
    page integer,
    text text NOT NULL
);


CREATE TABLE public.postings (
    "botId" uuid NOT NULL,
    term text NOT NULL COLLATE pg_catalog."C",
    "sourceId" uuid NOT NULL,
    block integer NOT NULL,
    hits integer[] NOT NULL
);


CREATE TABLE public.receipts (
    "userId" uuid NOT NULL,
    "changeId" uuid NOT NULL
);


CREATE TABLE public.reports (
    "userId" uuid NOT NULL,
    id text NOT NULL,
    "botId" uuid NOT NULL,
    "artefactId" uuid NOT NULL,
    "questionIndex" integer NOT NULL
);


CREATE TABLE public.reset_codes (
    "userId" uuid NOT NULL,
    "codeHash" text NOT NULL,
    "triesLeft" integer NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL
);


CREATE TABLE public.review_items (
    "userId" uuid NOT NULL,
    id uuid NOT NULL,
    "botId" uuid NOT NULL,
    "artefactId" uuid NOT NULL,
    kind text NOT NULL,
    "questionIndex" integer,
    "cardId" uuid,
    log jsonb NOT NULL,
    "dueDay" date NOT NULL
);


CREATE TABLE public.score_totals (
    "userId" uuid NOT NULL,
    "botId" uuid NOT NULL,
    day date NOT NULL,
    taken integer NOT NULL,
    scored integer NOT NULL,
    "scoreSum" integer NOT NULL
);


CREATE TABLE public.sessions (
    "tokenHash" text NOT NULL,
    "userId" uuid NOT NULL,
    "lastUsedAt" timestamp with time zone NOT NULL
);


CREATE TABLE public.sources (
    id uuid NOT NULL,
    "botId" uuid NOT NULL,
    name text NOT NULL,
    format text NOT NULL,
    pages integer,
    characters integer NOT NULL,
    "passageCount" integer NOT NULL,
    preview text NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "textlessPages" integer[] DEFAULT '{}'::integer[] NOT NULL
);


CREATE TABLE public.threads (
    "userId" uuid NOT NULL,
    "botId" uuid NOT NULL,
    "memorySummary" text DEFAULT ''::text NOT NULL,
    "lastSeq" integer DEFAULT 0 NOT NULL,
    "lastUsedAt" timestamp with time zone NOT NULL,
    "memorySeq" integer DEFAULT 0 NOT NULL,
    scores jsonb,
    "joinedAt" timestamp with time zone,
    "leftAt" timestamp with time zone
);


CREATE TABLE public.throttles (
    key text NOT NULL,
    tries integer NOT NULL,
    "resetsAt" timestamp with time zone NOT NULL
);


CREATE TABLE public.usage_days (
    "userId" uuid NOT NULL,
    date date NOT NULL,
    "aiCalls" integer DEFAULT 0 NOT NULL,
    studied boolean NOT NULL
);


CREATE TABLE public.users (
    id uuid NOT NULL,
    email text NOT NULL,
    "passwordHash" text NOT NULL,
    role text NOT NULL,
    onboarded boolean NOT NULL,
    goal text NOT NULL,
    theme text NOT NULL,
    plan text NOT NULL,
    "timeZone" text NOT NULL,
    "dayAtZoneChange" date,
    "lastChangeSeq" integer NOT NULL,
    "createdAt" timestamp with time zone NOT NULL
);


ALTER TABLE ONLY public.migrations ALTER COLUMN id SET DEFAULT nextval('public.migrations_id_seq'::regclass);


INSERT INTO public.artefacts VALUES
	('d189c1fa-334a-45bc-9ca7-f88f13992925', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'quiz', 'Tides', 'Tides', '{"questions":[{"prompt":"What is 9 times 10?","options":["90","91","92","93"],"correctIndex":0,"explanation":"Put a zero after 9."},{"prompt":"What is 2 times 10?","options":["20","21","22","23"],"correctIndex":0,"explanation":"Put a zero after 2."},{"prompt":"What is 3 times 10?","options":["30","31","32","33"],"correctIndex":0,"explanation":"Put a zero after 3."},{"prompt":"What is 4 times 10?","options":["40","41","42","43"],"correctIndex":0,"explanation":"Put a zero after 4."},{"prompt":"What is 5 times 10?","options":["50","51","52","53"],"correctIndex":0,"explanation":"Put a zero after 5."}]}', 605, false, NULL, '2027-01-08 00:50:42.084+00', true, NULL),
	('99592acc-5e92-4dab-b0b1-62f1058f33e4', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'quiz', 'Tides', 'Tides', '{"questions":[{"prompt":"What is 1 times 10?","options":["10","11","12","13"],"correctIndex":0,"explanation":"Put a zero after 1."},{"prompt":"What is 2 times 10?","options":["20","21","22","23"],"correctIndex":0,"explanation":"Put a zero after 2."},{"prompt":"What is 3 times 10?","options":["30","31","32","33"],"correctIndex":0,"explanation":"Put a zero after 3."},{"prompt":"What is 4 times 10?","options":["40","41","42","43"],"correctIndex":0,"explanation":"Put a zero after 4."},{"prompt":"What is 5 times 10?","options":["50","51","52","53"],"correctIndex":0,"explanation":"Put a zero after 5."}]}', 605, false, NULL, '2027-01-08 00:50:41.731+00', true, 'd189c1fa-334a-45bc-9ca7-f88f13992925'),
	('d1cc4b84-57b3-42d5-8483-a79408595ec5', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 'quiz', 'Marés "vivas" 🌊', 'Marés "vivas" 🌊', '{"questions":[{"prompt":"What is 1 times 10?","options":["10","11","12","13"],"correctIndex":0,"explanation":"Put a zero after 1."},{"prompt":"What is 2 times 10?","options":["20","21","22","23"],"correctIndex":0,"explanation":"Put a zero after 2."},{"prompt":"What is 3 times 10?","options":["30","31","32","33"],"correctIndex":0,"explanation":"Put a zero after 3."},{"prompt":"What is 4 times 10?","options":["40","41","42","43"],"correctIndex":0,"explanation":"Put a zero after 4."},{"prompt":"What is 5 times 10?","options":["50","51","52","53"],"correctIndex":0,"explanation":"Put a zero after 5."}]}', 605, false, NULL, '2027-01-08 00:50:42.654+00', false, NULL),
	('8722c8be-86b7-40f8-9833-7a3ee944a59f', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 'quiz', 'Tides', 'Tides', '{"questions":[{"prompt":"What is 1 times 10?","options":["13","10","11","12"],"correctIndex":1,"explanation":"Put a zero after 1."},{"prompt":"What is 2 times 10?","options":["21","20","22","23"],"correctIndex":1,"explanation":"Put a zero after 2."},{"prompt":"What is 3 times 10?","options":["31","30","33","32"],"correctIndex":1,"explanation":"Put a zero after 3."},{"prompt":"What is 4 times 10?","options":["41","40","42","43"],"correctIndex":1,"explanation":"Put a zero after 4."},{"prompt":"What is 5 times 10?","options":["50","52","53","51"],"correctIndex":0,"explanation":"Put a zero after 5."}]}', 605, false, 5, '2027-01-08 00:50:42.957+00', false, NULL),
	('fb8d0a53-053b-4a13-bc4f-a04c0f257ad5', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 'summary', 'Tides', 'Tides', '{"text":"The **Moon** pulls the sea."}', 38, false, NULL, '2027-01-08 00:50:43.139+00', false, NULL),
	('c6b653dc-6ea5-4c95-a7ca-8a864b3d33a2', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 'flashcards', 'Tides', 'Tides', '{"cards":[{"front":"Ebb","back":"The falling tide","id":"59fc0b9e-3730-423f-bfa7-11f62512f908"}]}', 97, false, NULL, '2027-01-08 00:50:43.229+00', false, NULL),
	('a01c6aac-e14c-46e3-bbfd-71077fd7cf42', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 'mindmap', 'Tides', 'Tides', '{"root":{"children":[{"label":"Neap","children":[]}],"label":"Tides"}}', 70, false, NULL, '2027-01-08 00:50:43.314+00', false, NULL),
	('4421ff57-33a6-49d1-8192-4a00b2ebbaf3', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 'steps', 'Tides', 'Tides', '{"steps":[{"title":"Find the port","text":"Open its tide table."}]}', 67, false, NULL, '2027-01-08 00:50:43.388+00', false, NULL);


INSERT INTO public.attempts VALUES
	('2d1344ff-d66d-437f-84c2-5071353322c5', 'a0970cf7-7feb-46aa-9410-fe7c422b7a07', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '99592acc-5e92-4dab-b0b1-62f1058f33e4', 'Tides', 'Tides', '{1,1,0,0,0}', NULL, 3, 5, 60, 3, NULL, 40, '2027-01-08 00:50:41.962+00', '2027-01-08', 2),
	('c177d1cd-6321-4023-b5c5-e86e075d0d04', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'd189c1fa-334a-45bc-9ca7-f88f13992925', 'Tides', 'Tides', '{0,-1,0,0,0}', NULL, 4, 5, 80, 4, 30, 40, '2027-01-08 00:50:42.173+00', '2027-01-08', 4),
	('06c52e3f-1613-496d-a930-ee0da66daae0', 'a0970cf7-7feb-46aa-9410-fe7c422b7a07', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'd189c1fa-334a-45bc-9ca7-f88f13992925', 'Tides', 'Tides', '{0,-1,0,0,0}', NULL, 4, 5, 80, 4, 30, 40, '2027-01-08 00:50:42.221+00', '2027-01-08', 9),
	('66ef8b3b-d22e-4aaf-a794-2c47cbf58f13', '09d311da-6eaf-49fa-9efb-3e384efc96f6', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'd189c1fa-334a-45bc-9ca7-f88f13992925', 'Tides', 'Tides', '{0,-1,0,0,0}', NULL, 4, 5, 80, 4, 30, 40, '2027-01-08 00:50:42.269+00', '2027-01-08', 4),
	('a2664c3b-9756-458f-9ea3-408cdcea687f', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 'd1cc4b84-57b3-42d5-8483-a79408595ec5', 'Marés "vivas" 🌊', 'Marés "vivas" 🌊', '{1,1,0,0,0}', NULL, 3, 4, 75, 3, NULL, 40, '2027-01-08 00:50:42.694+00', '2027-01-08', 21),
	('416b5f95-54c2-4fc0-a072-7f36b093575c', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', '8722c8be-86b7-40f8-9833-7a3ee944a59f', 'Tides', 'Tides', '{-1}', '{2}', 0, 1, 0, 0, NULL, 40, '2027-01-08 00:50:43.41+00', '2027-01-08', 64);


INSERT INTO public.bots VALUES
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'Coasts', 'Geography', '', 'simple', '', 'Use metres.', '#0B7F5B', 'school', true, '8B8QBS', '2027-01-08 00:50:39.619+00', true),
	('3bc465bd-5864-4313-898a-1d89c86085b0', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'Tides', 'Geography', '', 'simple', '', '', '#0B7F5B', 'school', false, NULL, '2027-01-08 00:50:42.48+00', true);


INSERT INTO public.changes VALUES
	('a0970cf7-7feb-46aa-9410-fe7c422b7a07', 'bots', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 1, NULL),
	('09d311da-6eaf-49fa-9efb-3e384efc96f6', 'bots', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 1, NULL),
	('a0970cf7-7feb-46aa-9410-fe7c422b7a07', 'attempts', '2d1344ff-d66d-437f-84c2-5071353322c5', 3, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('a0970cf7-7feb-46aa-9410-fe7c422b7a07', 'reviewItems', '877a01bb-6795-5670-a3b1-ed49aee1de2e', 5, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'artefacts', 'd189c1fa-334a-45bc-9ca7-f88f13992925', 5, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'artefacts', '99592acc-5e92-4dab-b0b1-62f1058f33e4', 6, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'artefacts', '99592acc-5e92-4dab-b0b1-62f1058f33e4', 3, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('a0970cf7-7feb-46aa-9410-fe7c422b7a07', 'artefacts', '99592acc-5e92-4dab-b0b1-62f1058f33e4', 7, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('09d311da-6eaf-49fa-9efb-3e384efc96f6', 'artefacts', '99592acc-5e92-4dab-b0b1-62f1058f33e4', 3, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('a0970cf7-7feb-46aa-9410-fe7c422b7a07', 'reviewItems', '2d783872-36b4-5d78-9297-945a6e37762f', 8, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'artefacts', 'd189c1fa-334a-45bc-9ca7-f88f13992925', 4, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('a0970cf7-7feb-46aa-9410-fe7c422b7a07', 'artefacts', 'd189c1fa-334a-45bc-9ca7-f88f13992925', 9, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('09d311da-6eaf-49fa-9efb-3e384efc96f6', 'artefacts', 'd189c1fa-334a-45bc-9ca7-f88f13992925', 4, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'attempts', 'c177d1cd-6321-4023-b5c5-e86e075d0d04', 5, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'reviewItems', 'c044d081-5663-5791-b0f3-b90e02750ad2', 6, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('a0970cf7-7feb-46aa-9410-fe7c422b7a07', 'attempts', '06c52e3f-1613-496d-a930-ee0da66daae0', 10, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('a0970cf7-7feb-46aa-9410-fe7c422b7a07', 'reviewItems', 'c044d081-5663-5791-b0f3-b90e02750ad2', 11, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('a0970cf7-7feb-46aa-9410-fe7c422b7a07', 'studyDays', '2027-01-08', 12, NULL),
	('09d311da-6eaf-49fa-9efb-3e384efc96f6', 'attempts', '66ef8b3b-d22e-4aaf-a794-2c47cbf58f13', 5, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('09d311da-6eaf-49fa-9efb-3e384efc96f6', 'reviewItems', 'c044d081-5663-5791-b0f3-b90e02750ad2', 6, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('09d311da-6eaf-49fa-9efb-3e384efc96f6', 'studyDays', '2027-01-08', 7, NULL),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'bots', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 8, NULL),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'messages', 'f5a5feb0-6993-47c6-badb-204c32a8ad24', 11, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'messages', 'dfd46ba6-de1c-4e3b-9193-cd3503b05674', 12, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'messages', 'ef7030f6-fbd0-4199-8850-6447d39d1f35', 17, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'messages', '703c5708-45f9-4fef-8a3d-81df5039669d', 18, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'notes', '159151b6-d01e-42a2-bb7f-85a11645b797', 19, NULL),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'artefacts', 'd1cc4b84-57b3-42d5-8483-a79408595ec5', 21, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'reviewItems', '5b8379e9-68c0-5135-95de-7049e717891c', 24, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'reports', 'd1cc4b84-57b3-42d5-8483-a79408595ec5:1', 26, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'attempts', 'a2664c3b-9756-458f-9ea3-408cdcea687f', 27, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'reviewItems', 'ac3cc3ee-2dd6-590f-8c46-996bc8aff2a2', 28, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'messages', 'c8b8a4b5-c4f3-49b6-8f48-7a0721f4065b', 34, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'messages', '69c4fe01-541f-4190-bda3-482a3d921510', 39, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'artefacts', '8722c8be-86b7-40f8-9833-7a3ee944a59f', 40, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'messages', 'c060a445-c094-46e9-8f50-34be59c06c60', 44, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'artefacts', 'fb8d0a53-053b-4a13-bc4f-a04c0f257ad5', 45, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'messages', '31e5b9fc-4de7-48b4-9bcd-471ba0d70262', 46, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'messages', '5f936054-591e-47c4-b9fe-5b54cb11b8c0', 50, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'artefacts', 'c6b653dc-6ea5-4c95-a7ca-8a864b3d33a2', 51, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'messages', '75c35ba4-67a2-4d23-8434-69373957f78d', 52, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'messages', 'b1f58c44-1163-41f7-8842-caf3948d5a6f', 56, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'artefacts', 'a01c6aac-e14c-46e3-bbfd-71077fd7cf42', 57, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'messages', '6a47c310-b7ce-4927-9dbf-f4d89d8f3e96', 58, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'messages', '002c44d7-e664-4266-b2d2-ca0a5a89e591', 73, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'bots', '3bc465bd-5864-4313-898a-1d89c86085b0', 74, NULL),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'studyDays', '2027-01-09', 75, NULL),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', '788badd8-ff97-4d8a-93b9-42f016c46cad', 15, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'messages', 'd2b6b6e9-1451-43f8-9988-da030e4f54ee', 62, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'artefacts', '4421ff57-33a6-49d1-8192-4a00b2ebbaf3', 63, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'messages', '4123c9c3-98ad-49af-8b09-5a0a611b21d3', 64, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'studyDays', '2027-01-08', 69, NULL),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', '6ec7e4ba-7bfc-4862-8dac-2cf214b05403', 10, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', 'a6728e5f-beaa-4084-bbb4-7a6c09cc95ca', 11, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', 'df3e485e-3f69-4f7e-b5d6-dd8682e03d8b', 16, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'bots', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 57, NULL),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'studyDays', '2027-01-09', 58, NULL),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'attempts', '416b5f95-54c2-4fc0-a072-7f36b093575c', 65, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'reviewItems', 'a0ca6144-f5ac-52a2-a2cf-096c3d435a2e', 66, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'reviewItems', 'd5d7e2de-585f-5866-9006-9de90e50840c', 68, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'messages', 'c53ca62f-1389-4c70-be44-c07d56be19da', 77, '3bc465bd-5864-4313-898a-1d89c86085b0'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'notes', '89abac6b-6a77-416d-ad09-4bca8837c7aa', 81, NULL),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'bots', 'f5d12d63-d9d4-4fb6-8611-6a52747c6fcb', 82, NULL),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', '3f915eb7-4737-4c68-bc25-dfaef1213f7e', 20, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', '870e2fa4-3639-463e-8529-4f7e4b528505', 21, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', '9961f29b-6603-4c54-9937-388893e85421', 25, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', 'd7ddaaa6-f957-4071-9187-6738917a1c62', 26, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', '7a078b2c-d81d-4b4c-86f4-bd02e0733602', 30, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', 'a1fb534e-1ae8-4a24-ae20-52ba989b92e4', 31, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', 'ce25239d-8951-48e1-a9a4-7092ae7cf6d5', 35, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', '9f786be3-d3ac-4392-8e32-971852011d8d', 36, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', '19cc2cff-f50f-4199-9695-fb538f05a141', 40, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', 'e3e4c002-3e47-40ff-9a95-8f133085d96a', 41, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', '6d12b696-2528-4f97-bc2c-0b96d39c5d39', 45, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', 'ffe72233-9135-43a0-89a3-b541b2d4d769', 46, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', '04e4880f-e7c5-4f25-82cd-66dcf99f1fc0', 50, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', '7a9b579d-2a4b-4cae-8741-e925b188b82b', 51, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', 'f0b94fdc-f31d-40dd-96a8-4ebc0a8cb66d', 55, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', '24a42c44-9250-4d6f-8cb2-3b00e826d364', 56, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'messages', '8a9677c5-360c-40cf-9b54-2e09c7c6147e', 59, 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd');


INSERT INTO public.claims VALUES
	('53d37e87-5a63-4d19-89d2-ae93201d24e2', '8a9677c5-360c-40cf-9b54-2e09c7c6147e', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '2027-01-09', '2027-01-09 00:51:00.062+00');


INSERT INTO public.memory_rewrites VALUES
	('5bc54b20-4945-409d-af34-f0d9a17e00fc', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '2027-01-09 00:51:00.007+00');


INSERT INTO public.messages VALUES
	('f5a5feb0-6993-47c6-badb-204c32a8ad24', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 1, 'user', 'What is a bore?', 'sent', NULL, false, NULL, '2027-01-08 00:50:42.341+00', NULL, NULL, '[]'),
	('dfd46ba6-de1c-4e3b-9193-cd3503b05674', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 2, 'bot', 'It runs upriver [1].', 'sent', 'f5a5feb0-6993-47c6-badb-204c32a8ad24', false, NULL, '2027-01-08 00:50:42.411+00', NULL, NULL, '[{"page": 1, "quote": "A bore is a wave that runs up a funnel-shaped estuary.", "format": "pdf", "number": 1, "sourceName": "Handout.pdf"}]'),
	('ef7030f6-fbd0-4199-8850-6447d39d1f35', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 1, 'user', 'Marés "vivas" 🌊', 'sent', NULL, false, NULL, '2027-01-08 00:50:42.528+00', NULL, NULL, '[]'),
	('703c5708-45f9-4fef-8a3d-81df5039669d', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 2, 'bot', 'Marés "vivas" 🌊', 'sent', 'ef7030f6-fbd0-4199-8850-6447d39d1f35', false, NULL, '2027-01-08 00:50:42.555+00', NULL, NULL, '[]'),
	('c8b8a4b5-c4f3-49b6-8f48-7a0721f4065b', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 4, 'bot', 'Quiz: Tides', 'sent', '69c4fe01-541f-4190-bda3-482a3d921510', false, NULL, '2027-01-08 00:50:42.965+00', NULL, '8722c8be-86b7-40f8-9833-7a3ee944a59f', '[]'),
	('69c4fe01-541f-4190-bda3-482a3d921510', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 3, 'user', 'Tides', 'sent', NULL, false, NULL, '2027-01-08 00:50:42.892+00', '{"artefactType":"quiz","topic":"Tides","questionCount":5}', NULL, '[]'),
	('c060a445-c094-46e9-8f50-34be59c06c60', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 5, 'user', 'Tides', 'sent', NULL, false, NULL, '2027-01-08 00:50:43.122+00', '{"artefactType":"summary","topic":"Tides"}', NULL, '[]'),
	('31e5b9fc-4de7-48b4-9bcd-471ba0d70262', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 6, 'bot', 'Summary: Tides', 'sent', 'c060a445-c094-46e9-8f50-34be59c06c60', false, NULL, '2027-01-08 00:50:43.14+00', NULL, 'fb8d0a53-053b-4a13-bc4f-a04c0f257ad5', '[]'),
	('5f936054-591e-47c4-b9fe-5b54cb11b8c0', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 7, 'user', 'Tides', 'sent', NULL, false, NULL, '2027-01-08 00:50:43.203+00', '{"artefactType":"flashcards","topic":"Tides"}', NULL, '[]'),
	('75c35ba4-67a2-4d23-8434-69373957f78d', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 8, 'bot', 'Flashcards: Tides', 'sent', '5f936054-591e-47c4-b9fe-5b54cb11b8c0', false, NULL, '2027-01-08 00:50:43.23+00', NULL, 'c6b653dc-6ea5-4c95-a7ca-8a864b3d33a2', '[]'),
	('b1f58c44-1163-41f7-8842-caf3948d5a6f', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 9, 'user', 'Tides', 'sent', NULL, false, NULL, '2027-01-08 00:50:43.269+00', '{"artefactType":"mindmap","topic":"Tides"}', NULL, '[]'),
	('6a47c310-b7ce-4927-9dbf-f4d89d8f3e96', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 10, 'bot', 'Mind map: Tides', 'sent', 'b1f58c44-1163-41f7-8842-caf3948d5a6f', false, NULL, '2027-01-08 00:50:43.318+00', NULL, 'a01c6aac-e14c-46e3-bbfd-71077fd7cf42', '[]'),
	('d2b6b6e9-1451-43f8-9988-da030e4f54ee', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 11, 'user', 'Tides', 'sent', NULL, false, NULL, '2027-01-08 00:50:43.363+00', '{"artefactType":"steps","topic":"Tides"}', NULL, '[]'),
	('4123c9c3-98ad-49af-8b09-5a0a611b21d3', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 12, 'bot', 'Step-by-step guide: Tides', 'sent', 'd2b6b6e9-1451-43f8-9988-da030e4f54ee', false, NULL, '2027-01-08 00:50:43.389+00', NULL, '4421ff57-33a6-49d1-8192-4a00b2ebbaf3', '[]'),
	('002c44d7-e664-4266-b2d2-ca0a5a89e591', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 13, 'user', 'Sit my exam', 'sent', NULL, false, 'I can''t help with that request.', '2027-01-09 00:50:43.59+00', NULL, NULL, '[]'),
	('c53ca62f-1389-4c70-be44-c07d56be19da', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 15, 'user', 'Why waves?', 'failed', NULL, false, NULL, '2027-01-09 00:50:43.636+00', NULL, NULL, '[]'),
	('6ec7e4ba-7bfc-4862-8dac-2cf214b05403', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 1, 'user', 'Question 1', 'sent', NULL, false, NULL, '2027-01-09 00:50:44.124+00', NULL, NULL, '[]'),
	('a6728e5f-beaa-4084-bbb4-7a6c09cc95ca', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 2, 'bot', 'Answer 1', 'sent', '6ec7e4ba-7bfc-4862-8dac-2cf214b05403', false, NULL, '2027-01-09 00:50:44.159+00', NULL, NULL, '[]'),
	('788badd8-ff97-4d8a-93b9-42f016c46cad', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 3, 'user', 'Question 2', 'sent', NULL, false, NULL, '2027-01-09 00:50:44.187+00', NULL, NULL, '[]'),
	('df3e485e-3f69-4f7e-b5d6-dd8682e03d8b', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 4, 'bot', 'Answer 2', 'sent', '788badd8-ff97-4d8a-93b9-42f016c46cad', false, NULL, '2027-01-09 00:50:44.223+00', NULL, NULL, '[]'),
	('3f915eb7-4737-4c68-bc25-dfaef1213f7e', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 5, 'user', 'Question 3', 'sent', NULL, false, NULL, '2027-01-09 00:50:44.263+00', NULL, NULL, '[]'),
	('870e2fa4-3639-463e-8529-4f7e4b528505', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 6, 'bot', 'Answer 3', 'sent', '3f915eb7-4737-4c68-bc25-dfaef1213f7e', false, NULL, '2027-01-09 00:50:44.294+00', NULL, NULL, '[]'),
	('9961f29b-6603-4c54-9937-388893e85421', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 7, 'user', 'Question 4', 'sent', NULL, false, NULL, '2027-01-09 00:50:44.384+00', NULL, NULL, '[]'),
	('d7ddaaa6-f957-4071-9187-6738917a1c62', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 8, 'bot', 'Answer 4', 'sent', '9961f29b-6603-4c54-9937-388893e85421', false, NULL, '2027-01-09 00:50:44.447+00', NULL, NULL, '[]'),
	('7a078b2c-d81d-4b4c-86f4-bd02e0733602', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 9, 'user', 'Question 5', 'sent', NULL, false, NULL, '2027-01-09 00:50:44.523+00', NULL, NULL, '[]'),
	('a1fb534e-1ae8-4a24-ae20-52ba989b92e4', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 10, 'bot', 'Answer 5', 'sent', '7a078b2c-d81d-4b4c-86f4-bd02e0733602', false, NULL, '2027-01-09 00:50:44.571+00', NULL, NULL, '[]'),
	('ce25239d-8951-48e1-a9a4-7092ae7cf6d5', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 11, 'user', 'Question 6', 'sent', NULL, false, NULL, '2027-01-09 00:50:44.597+00', NULL, NULL, '[]'),
	('9f786be3-d3ac-4392-8e32-971852011d8d', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 12, 'bot', 'Answer 6', 'sent', 'ce25239d-8951-48e1-a9a4-7092ae7cf6d5', false, NULL, '2027-01-09 00:50:44.625+00', NULL, NULL, '[]'),
	('19cc2cff-f50f-4199-9695-fb538f05a141', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 13, 'user', 'Question 7', 'sent', NULL, false, NULL, '2027-01-09 00:50:44.656+00', NULL, NULL, '[]'),
	('e3e4c002-3e47-40ff-9a95-8f133085d96a', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 14, 'bot', 'Answer 7', 'sent', '19cc2cff-f50f-4199-9695-fb538f05a141', false, NULL, '2027-01-09 00:50:44.684+00', NULL, NULL, '[]'),
	('6d12b696-2528-4f97-bc2c-0b96d39c5d39', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 15, 'user', 'Question 8', 'sent', NULL, false, NULL, '2027-01-09 00:50:44.729+00', NULL, NULL, '[]'),
	('ffe72233-9135-43a0-89a3-b541b2d4d769', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 16, 'bot', 'Answer 8', 'sent', '6d12b696-2528-4f97-bc2c-0b96d39c5d39', false, NULL, '2027-01-09 00:50:44.768+00', NULL, NULL, '[]'),
	('04e4880f-e7c5-4f25-82cd-66dcf99f1fc0', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 17, 'user', 'Question 9', 'sent', NULL, false, NULL, '2027-01-09 00:50:44.823+00', NULL, NULL, '[]'),
	('7a9b579d-2a4b-4cae-8741-e925b188b82b', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 18, 'bot', 'Answer 9', 'sent', '04e4880f-e7c5-4f25-82cd-66dcf99f1fc0', false, NULL, '2027-01-09 00:50:44.855+00', NULL, NULL, '[]'),
	('f0b94fdc-f31d-40dd-96a8-4ebc0a8cb66d', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 19, 'user', 'Question 10', 'sent', NULL, false, NULL, '2027-01-09 00:50:44.908+00', NULL, NULL, '[]'),
	('24a42c44-9250-4d6f-8cb2-3b00e826d364', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 20, 'bot', 'Answer 10', 'sent', 'f0b94fdc-f31d-40dd-96a8-4ebc0a8cb66d', false, NULL, '2027-01-09 00:50:44.949+00', NULL, NULL, '[]'),
	('8a9677c5-360c-40cf-9b54-2e09c7c6147e', '345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 21, 'user', 'And then?', 'sending', NULL, false, NULL, '2027-01-09 00:50:45.051+00', NULL, NULL, '[]');


INSERT INTO public.migrations VALUES
	(1, 1799366400000, 'AccountsBotsAndChat1799366400000'),
	(2, 1799452800000, 'NotesAndMemory1799452800000'),
	(3, 1799539200000, 'ArtefactsAndAttempts1799539200000'),
	(4, 1799625600000, 'ReviewItems1799625600000'),
	(5, 1799712000000, 'SourceMaterial1799712000000'),
	(6, 1799798400000, 'Lessons1799798400000'),
	(7, 1799884800000, 'Receipts1799884800000'),
	(8, 1799971200000, 'ModelDays1799971200000'),
	(9, 1800057600000, 'HintsByDefault1800057600000'),
	(10, 1800144000000, 'TextlessPages1800144000000');


INSERT INTO public.model_days VALUES
	('2027-01-08', 100),
	('2027-01-09', 100);


INSERT INTO public.notes VALUES
	('159151b6-d01e-42a2-bb7f-85a11645b797', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', '703c5708-45f9-4fef-8a3d-81df5039669d', 'Marés "vivas" 🌊', 'mares "vivas" 🌊', '159151b6-d01e-42a2-bb7f-85a11645b797', '2027-01-08 00:50:42.581+00', '2027-01-08 00:50:42.581+00'),
	('89abac6b-6a77-416d-ad09-4bca8837c7aa', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', NULL, NULL, 'It''s the ebb.
Then the flood.', 'it''s the ebb.
then the flood.', '8e0855d6-a93c-4b6b-911c-67dd69bbd379', '2027-01-09 00:50:43.692+00', '2027-01-09 00:50:43.707+00');


INSERT INTO public.passages VALUES
	('aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, 1, 'A bore is a wave that runs up a funnel-shaped estuary.'),
	('aa2297e2-bf8b-425b-a07f-16bc81befd00', 1, 3, 'Dunes are built by the wind, grain by grain.'),
	('e8c2fb04-4304-4c86-8533-7fe0072e6662', 0, NULL, 'Maré viva: 大潮 🌊');


INSERT INTO public.postings VALUES
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'a', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{227}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'bore', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~_bor', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~bore', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~ore_', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'is', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~_is_', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'wave', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~_wav', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~wave', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~ave_', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'that', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~_tha', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~that', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~hat_', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'runs', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~_run', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~runs', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~uns_', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'up', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~_up_', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'funnel', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~_fun', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~funn', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~unne', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~nnel', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~nel_', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'shaped', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~_sha', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~shap', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~hape', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~aped', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~ped_', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'estuary', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~_est', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~estu', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~stua', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~tuar', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~uary', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~ary_', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{185}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'dunes', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~_dun', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~dune', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~unes', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~nes_', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'are', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~_are', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~are_', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'built', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~_bui', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~buil', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~uilt', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~ilt_', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'by', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{472}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~_by_', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{472}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'the', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~_the', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~the_', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'wind', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~_win', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~wind', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~ind_', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{443}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'grain', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{472}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~_gra', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{472}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~grai', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{472}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~rain', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{472}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~ain_', 'aa2297e2-bf8b-425b-a07f-16bc81befd00', 0, '{472}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'mare', 'e8c2fb04-4304-4c86-8533-7fe0072e6662', 0, '{193}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~_mar', 'e8c2fb04-4304-4c86-8533-7fe0072e6662', 0, '{193}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~mare', 'e8c2fb04-4304-4c86-8533-7fe0072e6662', 0, '{193}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~are_', 'e8c2fb04-4304-4c86-8533-7fe0072e6662', 0, '{193}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'viva', 'e8c2fb04-4304-4c86-8533-7fe0072e6662', 0, '{193}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~_viv', 'e8c2fb04-4304-4c86-8533-7fe0072e6662', 0, '{193}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~viva', 'e8c2fb04-4304-4c86-8533-7fe0072e6662', 0, '{193}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~iva_', 'e8c2fb04-4304-4c86-8533-7fe0072e6662', 0, '{193}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '大潮', 'e8c2fb04-4304-4c86-8533-7fe0072e6662', 0, '{193}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~大潮', 'e8c2fb04-4304-4c86-8533-7fe0072e6662', 0, '{193}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~大', 'e8c2fb04-4304-4c86-8533-7fe0072e6662', 0, '{193}'),
	('a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '~潮', 'e8c2fb04-4304-4c86-8533-7fe0072e6662', 0, '{193}');


INSERT INTO public.receipts VALUES
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '8d7b6d19-4cf3-4ede-a56b-23f5c82fad35'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '8e0855d6-a93c-4b6b-911c-67dd69bbd379');


INSERT INTO public.reports VALUES
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'd1cc4b84-57b3-42d5-8483-a79408595ec5:1', '3bc465bd-5864-4313-898a-1d89c86085b0', 'd1cc4b84-57b3-42d5-8483-a79408595ec5', 1);


INSERT INTO public.reset_codes VALUES
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '$argon2id$v=19$m=19456,t=2,p=1$D0J/Tuo4H7JLCmraNCeBXQ$1pc4pFtW0SHA063JJyHr8cA/f4wPwW2IeS17GN32gUM', 5, '2027-01-09 01:00:43.874+00');


INSERT INTO public.review_items VALUES
	('a0970cf7-7feb-46aa-9410-fe7c422b7a07', '877a01bb-6795-5670-a3b1-ed49aee1de2e', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '99592acc-5e92-4dab-b0b1-62f1058f33e4', 'question', 1, NULL, '[{"at": "2027-01-08T00:50:41.962Z", "id": "2d1344ff-d66d-437f-84c2-5071353322c5", "day": "2027-01-08", "rating": "again"}]', '2027-01-09'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'c044d081-5663-5791-b0f3-b90e02750ad2', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'd189c1fa-334a-45bc-9ca7-f88f13992925', 'question', 1, NULL, '[{"at": "2027-01-08T00:50:42.173Z", "id": "c177d1cd-6321-4023-b5c5-e86e075d0d04", "day": "2027-01-08", "rating": "again"}]', '2027-01-09'),
	('a0970cf7-7feb-46aa-9410-fe7c422b7a07', 'c044d081-5663-5791-b0f3-b90e02750ad2', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'd189c1fa-334a-45bc-9ca7-f88f13992925', 'question', 1, NULL, '[{"at": "2027-01-08T00:50:42.221Z", "id": "06c52e3f-1613-496d-a930-ee0da66daae0", "day": "2027-01-08", "rating": "again"}]', '2027-01-09'),
	('09d311da-6eaf-49fa-9efb-3e384efc96f6', 'c044d081-5663-5791-b0f3-b90e02750ad2', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'd189c1fa-334a-45bc-9ca7-f88f13992925', 'question', 1, NULL, '[{"at": "2027-01-08T00:50:42.269Z", "id": "66ef8b3b-d22e-4aaf-a794-2c47cbf58f13", "day": "2027-01-08", "rating": "again"}]', '2027-01-09'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '5b8379e9-68c0-5135-95de-7049e717891c', '3bc465bd-5864-4313-898a-1d89c86085b0', 'd1cc4b84-57b3-42d5-8483-a79408595ec5', 'question', 1, NULL, '[{"at": "2027-01-08T00:50:42.694Z", "id": "a2664c3b-9756-458f-9ea3-408cdcea687f", "day": "2027-01-08", "rating": "again"}]', '2027-01-09'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'ac3cc3ee-2dd6-590f-8c46-996bc8aff2a2', '3bc465bd-5864-4313-898a-1d89c86085b0', 'd1cc4b84-57b3-42d5-8483-a79408595ec5', 'question', 0, NULL, '[{"at": "2027-01-08T00:50:42.694Z", "id": "a2664c3b-9756-458f-9ea3-408cdcea687f", "day": "2027-01-08", "rating": "again"}, {"at": "2027-01-08T00:50:42.799Z", "id": "d96f86bb-5912-42b9-8452-51ba563bb497", "day": "2027-01-08", "rating": "knew"}]', '2027-01-09'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'a0ca6144-f5ac-52a2-a2cf-096c3d435a2e', '3bc465bd-5864-4313-898a-1d89c86085b0', '8722c8be-86b7-40f8-9833-7a3ee944a59f', 'question', 2, NULL, '[{"at": "2027-01-08T00:50:43.410Z", "id": "416b5f95-54c2-4fc0-a072-7f36b093575c", "day": "2027-01-08", "rating": "again"}]', '2027-01-09'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'd5d7e2de-585f-5866-9006-9de90e50840c', '3bc465bd-5864-4313-898a-1d89c86085b0', 'c6b653dc-6ea5-4c95-a7ca-8a864b3d33a2', 'card', NULL, '59fc0b9e-3730-423f-bfa7-11f62512f908', '[{"at": "2027-01-08T00:50:43.436Z", "id": "45ee3a7e-9ba0-4acd-adff-260604324d4e", "day": "2027-01-08", "rating": "again"}]', '2027-01-09');


INSERT INTO public.score_totals VALUES
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '2027-01-08', 1, 1, 80),
	('a0970cf7-7feb-46aa-9410-fe7c422b7a07', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '2027-01-08', 2, 2, 140),
	('09d311da-6eaf-49fa-9efb-3e384efc96f6', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '2027-01-08', 1, 1, 80),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', '2027-01-08', 1, 1, 75);


INSERT INTO public.sessions VALUES
	('b44da4f43d6e567dc42d5e97c57ca9fa4af5827df825d45585639cfa32edf84f', '09d311da-6eaf-49fa-9efb-3e384efc96f6', '2027-01-08 00:50:39.467+00'),
	('d00f389ef0261807fe7e0c6235b92c0ec17454a120009d655925cbdcc5dfdd0e', 'a0970cf7-7feb-46aa-9410-fe7c422b7a07', '2027-01-08 00:50:39.445+00'),
	('7f4ae8790b7b979d5c55533210bfbde06e6f0a86d93bf38203a982807333d389', 'ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '2027-01-09 00:50:43.568+00'),
	('4dbd36eafb06ba555458f170b7e32813f5972bdc8dbdc23f981318d7312debbf', '345c430a-645e-4f7c-959e-c2b749c1ae53', '2027-01-09 00:50:44.108+00');


INSERT INTO public.sources VALUES
	('aa2297e2-bf8b-425b-a07f-16bc81befd00', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'Handout.pdf', 'pdf', 3, 98, 2, 'A bore is a wave that runs up a funnel-shaped estuary.

Dunes are built by the wind, grain by grain.', '2027-01-08 00:50:41.594+00', '{2}'),
	('e8c2fb04-4304-4c86-8533-7fe0072e6662', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', 'Glossário', 'text', NULL, 15, 1, 'Maré viva: 大潮 🌊', '2027-01-08 00:50:41.671+00', '{}');


INSERT INTO public.threads VALUES
	('a0970cf7-7feb-46aa-9410-fe7c422b7a07', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '', 0, '2027-01-08 00:50:40.002+00', 0, '{"taken": 2, "latest": [80, 60], "scored": 2, "lastDay": "2027-01-08", "scoreSum": 140}', '2027-01-08 00:50:40.002+00', NULL),
	('09d311da-6eaf-49fa-9efb-3e384efc96f6', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '', 0, '2027-01-08 00:50:40.042+00', 0, '{"taken": 1, "latest": [80], "scored": 1, "lastDay": "2027-01-08", "scoreSum": 80}', '2027-01-08 00:50:40.042+00', NULL),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '', 2, '2027-01-08 00:50:42.341+00', 0, '{"taken": 1, "latest": [80], "scored": 1, "lastDay": "2027-01-08", "scoreSum": 80}', '2027-01-08 00:50:39.97+00', NULL),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '3bc465bd-5864-4313-898a-1d89c86085b0', 'Marés "vivas" 🌊', 16, '2027-01-09 00:50:43.636+00', 0, '{"taken": 1, "latest": [75], "scored": 1, "lastDay": "2027-01-08", "scoreSum": 75}', NULL, NULL),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'a7f8723d-bb1d-4e4a-b4d1-9de83f7061bd', '', 22, '2027-01-09 00:50:45.051+00', 0, NULL, NULL, NULL);


INSERT INTO public.throttles VALUES
	('699b5b80c18e16f96ff08474027271e9350024c30d9c0b640c47d6d9b6ec89e3', 0, '2027-01-08 01:05:39.892+00'),
	('90f1878356d288c0888821ec0c428662d33baa6f9754743983a253fb22ee6d53', 0, '2027-01-08 01:05:39.906+00'),
	('8dda584689ceaba1d2af6fbf037a0cbc200b78c130d5326354cd4580c65ef63b', 0, '2027-01-08 01:05:39.932+00'),
	('f0b4d5d45969c521432773e30aa771b514ae88a9209df2892042f4a35e9480f7', 1, '2027-01-09 01:50:43.865+00');


INSERT INTO public.usage_days VALUES
	('a0970cf7-7feb-46aa-9410-fe7c422b7a07', '2027-01-08', 0, true),
	('09d311da-6eaf-49fa-9efb-3e384efc96f6', '2027-01-08', 0, true),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '2027-01-08', 7, true),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '2027-01-09', 1, true),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', '2027-01-09', 11, true);


INSERT INTO public.users VALUES
	('a0970cf7-7feb-46aa-9410-fe7c422b7a07', 'cd9f7ac5-b32c-43d3-b3c5-023b5ff32de2@example.org', '$argon2id$v=19$m=19456,t=2,p=1$IG5AQcLbHJSoo7vNI12CLg$bkP8o5qIYG7aJe5x0BE8vUKSGOLFlhr2ct2Ug3jkguc', 'learner', false, '', 'system', 'free', 'Europe/Lisbon', NULL, 12, '2027-01-08 00:50:39.43+00'),
	('09d311da-6eaf-49fa-9efb-3e384efc96f6', 'c4af023e-a03b-4fe9-bb7b-784644213b11@example.org', '$argon2id$v=19$m=19456,t=2,p=1$3ee++F+79/P9nZqWPUixsA$6cAb+2/DPfPuoVAnCA1f+BwkK71DK9OQgu9KMTVBIxE', 'learner', false, '', 'system', 'free', 'Europe/Lisbon', NULL, 7, '2027-01-08 00:50:39.444+00'),
	('ef5a9429-bb1b-44b0-9fa3-4b6bed8d9baa', '6c259351-8f6a-48bd-b7f7-c0df224a16f6@example.org', '$argon2id$v=19$m=19456,t=2,p=1$0OPYyMH402AiamCV9PFvAA$Y9uZfejLRSTiwX0V7k/cQpPN74b7fy0ImpnrWnaCQ7E', 'learner', true, 'Pass geography', 'dark', 'free', 'Europe/Lisbon', NULL, 82, '2027-01-08 00:50:39.424+00'),
	('345c430a-645e-4f7c-959e-c2b749c1ae53', 'e622d450-4884-4b56-8dab-e2737eff0811@example.org', '$argon2id$v=19$m=19456,t=2,p=1$/nkkEMorJO/HmfASehIC6A$4u8FKZYvvpWOLO70Jbrrf7HcjL4X5pJkZSr52RXUy58', 'teacher', true, '', 'system', 'free', 'Europe/Lisbon', NULL, 59, '2027-01-08 00:50:39.16+00');


SELECT pg_catalog.setval('public.migrations_id_seq', 10, true);


ALTER TABLE ONLY public.artefacts
    ADD CONSTRAINT artefacts_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.bots
    ADD CONSTRAINT bots_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.changes
    ADD CONSTRAINT changes_pkey PRIMARY KEY ("userId", kind, "recordId");


ALTER TABLE ONLY public.claims
    ADD CONSTRAINT "claims_messageId_key" UNIQUE ("messageId");


ALTER TABLE ONLY public.claims
    ADD CONSTRAINT claims_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.memory_rewrites
    ADD CONSTRAINT memory_rewrites_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.memory_rewrites
    ADD CONSTRAINT "memory_rewrites_userId_botId_key" UNIQUE ("userId", "botId");


ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "messages_replyToId_key" UNIQUE ("replyToId");


ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "messages_userId_botId_seq_key" UNIQUE ("userId", "botId", seq);


ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.model_days
    ADD CONSTRAINT model_days_pkey PRIMARY KEY (date);


ALTER TABLE ONLY public.notes
    ADD CONSTRAINT notes_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.passages
    ADD CONSTRAINT passages_pkey PRIMARY KEY ("sourceId", "position");


ALTER TABLE ONLY public.postings
    ADD CONSTRAINT postings_pkey PRIMARY KEY ("botId", term, "sourceId", block);


ALTER TABLE ONLY public.receipts
    ADD CONSTRAINT receipts_pkey PRIMARY KEY ("userId", "changeId");


ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY ("userId", id);


ALTER TABLE ONLY public.reset_codes
    ADD CONSTRAINT reset_codes_pkey PRIMARY KEY ("userId");


ALTER TABLE ONLY public.review_items
    ADD CONSTRAINT review_items_pkey PRIMARY KEY ("userId", id);


ALTER TABLE ONLY public.score_totals
    ADD CONSTRAINT score_totals_pkey PRIMARY KEY ("userId", "botId", day);


ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY ("tokenHash");


ALTER TABLE ONLY public.sources
    ADD CONSTRAINT "sources_botId_id_key" UNIQUE ("botId", id);


ALTER TABLE ONLY public.sources
    ADD CONSTRAINT sources_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.threads
    ADD CONSTRAINT threads_pkey PRIMARY KEY ("userId", "botId");


ALTER TABLE ONLY public.throttles
    ADD CONSTRAINT throttles_pkey PRIMARY KEY (key);


ALTER TABLE ONLY public.usage_days
    ADD CONSTRAINT usage_days_pkey PRIMARY KEY ("userId", date);


ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);


ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);


CREATE INDEX "artefacts_botId_shared_idx" ON public.artefacts USING btree ("botId", shared);


CREATE INDEX "artefacts_replacedById_idx" ON public.artefacts USING btree ("replacedById");


CREATE INDEX "artefacts_userId_botId_createdAt_id_idx" ON public.artefacts USING btree ("userId", "botId", "createdAt", id);


CREATE INDEX "attempts_artefactId_userId_idx" ON public.attempts USING btree ("artefactId", "userId");


CREATE INDEX "attempts_userId_botId_day_idx" ON public.attempts USING btree ("userId", "botId", day);


CREATE INDEX "attempts_userId_botId_finishedAt_seq_idx" ON public.attempts USING btree ("userId", "botId", "finishedAt", seq);


CREATE INDEX "attempts_userId_finishedAt_id_idx" ON public.attempts USING btree ("userId", "finishedAt", id);


CREATE UNIQUE INDEX "bots_joinCode_idx" ON public.bots USING btree ("joinCode") WHERE ("joinCode" IS NOT NULL);


CREATE INDEX "bots_ownerId_idx" ON public.bots USING btree ("ownerId");


CREATE INDEX "changes_parentBotId_idx" ON public.changes USING btree ("parentBotId");


CREATE INDEX "changes_userId_kind_seq_idx" ON public.changes USING btree ("userId", kind, seq);


CREATE INDEX "changes_userId_seq_idx" ON public.changes USING btree ("userId", seq);


CREATE INDEX "claims_userId_idx" ON public.claims USING btree ("userId");


CREATE INDEX "messages_artefactId_idx" ON public.messages USING btree ("artefactId");


CREATE INDEX "notes_botId_userId_createdAt_id_idx" ON public.notes USING btree ("botId", "userId", "createdAt", id);


CREATE INDEX "notes_messageId_idx" ON public.notes USING btree ("messageId");


CREATE INDEX notes_search_idx ON public.notes USING gin ("userId", "foldedText" public.gin_trgm_ops) WITH (fastupdate=off);


CREATE INDEX "notes_userId_createdAt_id_idx" ON public.notes USING btree ("userId", "createdAt", id);


CREATE INDEX "reports_artefactId_userId_idx" ON public.reports USING btree ("artefactId", "userId");


CREATE INDEX "review_items_artefactId_userId_idx" ON public.review_items USING btree ("artefactId", "userId");


CREATE INDEX "review_items_userId_dueDay_id_idx" ON public.review_items USING btree ("userId", "dueDay", id);


CREATE INDEX "score_totals_userId_day_idx" ON public.score_totals USING btree ("userId", day);


CREATE INDEX "sessions_lastUsedAt_idx" ON public.sessions USING btree ("lastUsedAt");


CREATE INDEX "sessions_userId_idx" ON public.sessions USING btree ("userId");


CREATE INDEX "threads_botId_idx" ON public.threads USING btree ("botId");


CREATE INDEX "threads_userId_lastUsedAt_botId_idx" ON public.threads USING btree ("userId", "lastUsedAt", "botId");


ALTER TABLE ONLY public.artefacts
    ADD CONSTRAINT "artefacts_replacedById_fkey" FOREIGN KEY ("replacedById") REFERENCES public.artefacts(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.artefacts
    ADD CONSTRAINT "artefacts_userId_botId_fkey" FOREIGN KEY ("userId", "botId") REFERENCES public.threads("userId", "botId") ON DELETE CASCADE;


ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT "attempts_artefactId_fkey" FOREIGN KEY ("artefactId") REFERENCES public.artefacts(id) ON DELETE SET NULL;


ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT "attempts_userId_botId_fkey" FOREIGN KEY ("userId", "botId") REFERENCES public.threads("userId", "botId") ON DELETE CASCADE;


ALTER TABLE ONLY public.bots
    ADD CONSTRAINT "bots_ownerId_fkey" FOREIGN KEY ("ownerId") REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.changes
    ADD CONSTRAINT "changes_parentBotId_fkey" FOREIGN KEY ("parentBotId") REFERENCES public.bots(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.changes
    ADD CONSTRAINT "changes_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.claims
    ADD CONSTRAINT "claims_messageId_fkey" FOREIGN KEY ("messageId") REFERENCES public.messages(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.memory_rewrites
    ADD CONSTRAINT "memory_rewrites_userId_botId_fkey" FOREIGN KEY ("userId", "botId") REFERENCES public.threads("userId", "botId") ON DELETE CASCADE;


ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "messages_artefactId_fkey" FOREIGN KEY ("artefactId") REFERENCES public.artefacts(id) ON DELETE SET NULL;


ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "messages_userId_botId_fkey" FOREIGN KEY ("userId", "botId") REFERENCES public.threads("userId", "botId") ON DELETE CASCADE;


ALTER TABLE ONLY public.notes
    ADD CONSTRAINT "notes_botId_fkey" FOREIGN KEY ("botId") REFERENCES public.bots(id) ON DELETE SET NULL;


ALTER TABLE ONLY public.notes
    ADD CONSTRAINT "notes_messageId_fkey" FOREIGN KEY ("messageId") REFERENCES public.messages(id) ON DELETE SET NULL;


ALTER TABLE ONLY public.notes
    ADD CONSTRAINT "notes_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.passages
    ADD CONSTRAINT "passages_sourceId_fkey" FOREIGN KEY ("sourceId") REFERENCES public.sources(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.postings
    ADD CONSTRAINT "postings_botId_sourceId_fkey" FOREIGN KEY ("botId", "sourceId") REFERENCES public.sources("botId", id) ON DELETE CASCADE;


ALTER TABLE ONLY public.receipts
    ADD CONSTRAINT "receipts_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.reports
    ADD CONSTRAINT "reports_artefactId_fkey" FOREIGN KEY ("artefactId") REFERENCES public.artefacts(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.reports
    ADD CONSTRAINT "reports_userId_botId_fkey" FOREIGN KEY ("userId", "botId") REFERENCES public.threads("userId", "botId") ON DELETE CASCADE;


ALTER TABLE ONLY public.reset_codes
    ADD CONSTRAINT "reset_codes_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.review_items
    ADD CONSTRAINT "review_items_artefactId_fkey" FOREIGN KEY ("artefactId") REFERENCES public.artefacts(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.review_items
    ADD CONSTRAINT "review_items_userId_botId_fkey" FOREIGN KEY ("userId", "botId") REFERENCES public.threads("userId", "botId") ON DELETE CASCADE;


ALTER TABLE ONLY public.score_totals
    ADD CONSTRAINT "score_totals_userId_botId_fkey" FOREIGN KEY ("userId", "botId") REFERENCES public.threads("userId", "botId") ON DELETE CASCADE;


ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.sources
    ADD CONSTRAINT "sources_botId_fkey" FOREIGN KEY ("botId") REFERENCES public.bots(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.threads
    ADD CONSTRAINT "threads_botId_fkey" FOREIGN KEY ("botId") REFERENCES public.bots(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.threads
    ADD CONSTRAINT "threads_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.usage_days
    ADD CONSTRAINT "usage_days_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;


