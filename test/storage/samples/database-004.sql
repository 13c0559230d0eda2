SELECT pg_catalog.set_config('search_path', '', false);
CREATE TABLE public.ai_requests (
    user_id uuid NOT NULL,
    request_id text NOT NULL,
    reason text NOT NULL,
    cost integer NOT NULL,
    state text DEFAULT 'inFlight'::text NOT NULL,
    outcome json,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT ai_requests_check CHECK (((outcome IS NULL) = (state = 'inFlight'::text))),
    CONSTRAINT ai_requests_cost_check CHECK ((cost > 0)),
    CONSTRAINT ai_requests_state_check CHECK ((state = ANY (ARRAY['inFlight'::text, 'answered'::text, 'refunded'::text])))
);
CREATE TABLE public.coach_cache (
    user_id uuid NOT NULL,
    kept json NOT NULL
);
CREATE TABLE public.coach_messages (
    user_id uuid NOT NULL,
    seq bigint NOT NULL,
    id uuid NOT NULL,
    role text NOT NULL,
    persona text NOT NULL,
    text text NOT NULL,
    proposal json,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT coach_messages_persona_check CHECK ((persona = ANY (ARRAY['supportive'::text, 'tough'::text, 'science'::text, 'friendly'::text]))),
    CONSTRAINT coach_messages_role_check CHECK ((role = ANY (ARRAY['user'::text, 'trainer'::text])))
);
ALTER TABLE public.coach_messages ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.coach_messages_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.credit_ledger (
    user_id uuid NOT NULL,
    id bigint NOT NULL,
    delta integer NOT NULL,
    balance integer NOT NULL,
    reason text NOT NULL,
    ref_id text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT credit_ledger_balance_check CHECK ((balance >= 0)),
    CONSTRAINT credit_ledger_delta_check CHECK ((delta <> 0)),
    CONSTRAINT credit_ledger_reason_check CHECK ((reason = ANY (ARRAY['signupGift'::text, 'purchase'::text, 'grant'::text, 'refund'::text, 'coach'::text, 'voiceWorkout'::text, 'voiceMeal'::text, 'photoScan'::text])))
);
ALTER TABLE public.credit_ledger ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.credit_ledger_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.identities (
    provider text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL,
    refresh_token text,
    CONSTRAINT identities_provider_check CHECK ((provider = ANY (ARRAY['apple'::text, 'google'::text])))
);
CREATE TABLE public.migrations (
    id integer NOT NULL,
    name character varying(255) NOT NULL,
    run_on timestamp without time zone NOT NULL
);
CREATE SEQUENCE public.migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.migrations_id_seq OWNED BY public.migrations.id;
CREATE TABLE public.records (
    user_id uuid NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    id text NOT NULL COLLATE pg_catalog."C",
    seq bigint NOT NULL,
    updated_at text NOT NULL COLLATE pg_catalog."C",
    local_day date,
    body jsonb NOT NULL,
    bytes integer GENERATED ALWAYS AS (octet_length((body)::text)) STORED
);
CREATE TABLE public.sign_in_codes (
    email text NOT NULL,
    requests integer DEFAULT 1 NOT NULL,
    requests_reset_at timestamp with time zone NOT NULL,
    code_hash text,
    salt text,
    expires_at timestamp with time zone,
    guesses integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.tokens (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    email text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    last_seq bigint DEFAULT 0 NOT NULL,
    sync_epoch uuid DEFAULT gen_random_uuid() NOT NULL
);
ALTER TABLE ONLY public.migrations ALTER COLUMN id SET DEFAULT nextval('public.migrations_id_seq'::regclass);
INSERT INTO public.ai_requests VALUES ('a1030463-2446-4f7c-914f-e3b53f309c4a', 'sample', 'coach', 1, 'answered', '{"messages":[{"id":"77c25880-009c-41fc-8046-34d313c0f467","role":"user","persona":"supportive","text":"What next?","proposal":null,"createdAt":"2027-01-07T23:49:48.146Z"},{"id":"5e0ce591-42d7-4e00-82a9-90e2979eee4f","role":"trainer","persona":"supportive","text":"Add **2.5 kg** next time.","proposal":null,"createdAt":"2027-01-07T23:49:48.146Z"}]}', '2027-01-07 23:49:48.114+00');
INSERT INTO public.coach_cache VALUES ('a1030463-2446-4f7c-914f-e3b53f309c4a', '{"cursor":11,"records":[{"id":"profile","type":"profile","persona":"supportive","deletedAt":null,"equipment":["fullGym"],"goalTypes":["strength"],"updatedAt":"2026-03-04T09:00:02.000Z","weightUnit":"kg","onboardedAt":"2020-01-01T00:00:00.000Z","fitnessLevel":"beginner","spokenReplies":"full","healthSyncEnabled":false},{"id":"calories","kind":"calories","type":"goal","unit":null,"active":true,"target":2400,"deletedAt":null,"updatedAt":"2026-03-04T09:00:02.000Z","exerciseName":null},{"id":"2026-01-03","type":"bodyWeight","unit":"kg","value":81.5,"localDay":"2026-01-03","deletedAt":null,"updatedAt":"2026-03-04T09:00:02.000Z"},{"id":"id-000002","name":"Push day","type":"workout","source":"manual","status":"finished","endedAt":"2026-03-04T07:45:00.000Z","localDay":"2026-03-04","deletedAt":null,"startedAt":"2026-03-04T07:00:00.000Z","updatedAt":"2026-03-04T09:00:02.000Z","templateId":null,"healthSyncState":"off","healthSyncAttempts":0},{"id":"id-000003","name":"Bench Press","note":null,"type":"workoutExercise","order":0,"localDay":"2026-03-04","deletedAt":null,"updatedAt":"2026-03-04T09:00:02.000Z","workoutId":"id-000002"},{"id":"id-000004","rpe":null,"reps":5,"type":"setEntry","unit":"lb","order":0,"meters":null,"warmup":false,"weight":233,"seconds":null,"localDay":"2026-03-04","deletedAt":null,"updatedAt":"2026-03-04T09:00:02.000Z","completedAt":"2026-03-04T07:00:00.000Z","workoutExerciseId":"id-000003"},{"id":"id-000005","rpe":null,"reps":5,"type":"setEntry","unit":"lb","order":1,"meters":null,"warmup":false,"weight":233,"seconds":null,"localDay":"2026-03-04","deletedAt":null,"updatedAt":"2026-03-04T09:00:02.000Z","completedAt":"2026-03-04T07:00:00.000Z","workoutExerciseId":"id-000003"},{"id":"id-000006","name":"Plank","note":null,"type":"workoutExercise","order":1,"localDay":"2026-03-04","deletedAt":null,"updatedAt":"2026-03-04T09:00:02.000Z","workoutId":"id-000002"},{"id":"id-000007","rpe":null,"reps":null,"type":"setEntry","unit":"kg","order":0,"meters":null,"warmup":false,"weight":0,"seconds":90,"localDay":"2026-03-04","deletedAt":null,"updatedAt":"2026-03-04T09:00:02.000Z","completedAt":"2026-03-04T07:00:00.000Z","workoutExerciseId":"id-000006"}]}');
INSERT INTO public.coach_messages OVERRIDING SYSTEM VALUE VALUES ('a1030463-2446-4f7c-914f-e3b53f309c4a', 1, '77c25880-009c-41fc-8046-34d313c0f467', 'user', 'supportive', 'What next?', NULL, '2027-01-07 23:49:48.146+00');
INSERT INTO public.coach_messages OVERRIDING SYSTEM VALUE VALUES ('a1030463-2446-4f7c-914f-e3b53f309c4a', 2, '5e0ce591-42d7-4e00-82a9-90e2979eee4f', 'trainer', 'supportive', 'Add **2.5 kg** next time.', NULL, '2027-01-07 23:49:48.146+00');
INSERT INTO public.credit_ledger OVERRIDING SYSTEM VALUE VALUES ('a1030463-2446-4f7c-914f-e3b53f309c4a', 1, 10, 10, 'signupGift', 'a1030463-2446-4f7c-914f-e3b53f309c4a', '2027-01-07 23:49:47.929+00');
INSERT INTO public.credit_ledger OVERRIDING SYSTEM VALUE VALUES ('a1030463-2446-4f7c-914f-e3b53f309c4a', 2, -1, 9, 'coach', 'sample', '2027-01-07 23:49:48.114+00');
INSERT INTO public.migrations VALUES (1, '001_accounts', '2027-01-07 23:49:47.512441');
INSERT INTO public.migrations VALUES (2, '002_credits', '2027-01-07 23:49:47.512441');
INSERT INTO public.migrations VALUES (3, '003_records', '2027-01-07 23:49:47.512441');
INSERT INTO public.migrations VALUES (4, '004_coach', '2027-01-07 23:49:47.512441');
INSERT INTO public.records VALUES ('a1030463-2446-4f7c-914f-e3b53f309c4a', 'profile', 'profile', 1, '2026-03-04T09:00:02.000Z', NULL, '{"id": "profile", "type": "profile", "persona": "supportive", "deletedAt": null, "equipment": ["fullGym"], "goalTypes": ["strength"], "updatedAt": "2026-03-04T09:00:02.000Z", "weightUnit": "kg", "onboardedAt": "2020-01-01T00:00:00.000Z", "fitnessLevel": "beginner", "spokenReplies": "full", "healthSyncEnabled": false}', DEFAULT);
INSERT INTO public.records VALUES ('a1030463-2446-4f7c-914f-e3b53f309c4a', 'workout', 'id-000002', 2, '2026-03-04T09:00:02.000Z', '2026-03-04', '{"id": "id-000002", "name": "Push day", "type": "workout", "source": "manual", "status": "finished", "endedAt": "2026-03-04T07:45:00.000Z", "localDay": "2026-03-04", "deletedAt": null, "startedAt": "2026-03-04T07:00:00.000Z", "updatedAt": "2026-03-04T09:00:02.000Z", "templateId": null, "healthSyncState": "off", "healthSyncAttempts": 0}', DEFAULT);
INSERT INTO public.records VALUES ('a1030463-2446-4f7c-914f-e3b53f309c4a', 'workoutExercise', 'id-000003', 3, '2026-03-04T09:00:02.000Z', '2026-03-04', '{"id": "id-000003", "name": "Bench Press", "note": null, "type": "workoutExercise", "order": 0, "localDay": "2026-03-04", "deletedAt": null, "updatedAt": "2026-03-04T09:00:02.000Z", "workoutId": "id-000002"}', DEFAULT);
INSERT INTO public.records VALUES ('a1030463-2446-4f7c-914f-e3b53f309c4a', 'setEntry', 'id-000004', 4, '2026-03-04T09:00:02.000Z', '2026-03-04', '{"id": "id-000004", "rpe": null, "reps": 5, "type": "setEntry", "unit": "lb", "order": 0, "meters": null, "warmup": false, "weight": 233, "seconds": null, "localDay": "2026-03-04", "deletedAt": null, "updatedAt": "2026-03-04T09:00:02.000Z", "completedAt": "2026-03-04T07:00:00.000Z", "workoutExerciseId": "id-000003"}', DEFAULT);
INSERT INTO public.records VALUES ('a1030463-2446-4f7c-914f-e3b53f309c4a', 'setEntry', 'id-000005', 5, '2026-03-04T09:00:02.000Z', '2026-03-04', '{"id": "id-000005", "rpe": null, "reps": 5, "type": "setEntry", "unit": "lb", "order": 1, "meters": null, "warmup": false, "weight": 233, "seconds": null, "localDay": "2026-03-04", "deletedAt": null, "updatedAt": "2026-03-04T09:00:02.000Z", "completedAt": "2026-03-04T07:00:00.000Z", "workoutExerciseId": "id-000003"}', DEFAULT);
INSERT INTO public.records VALUES ('a1030463-2446-4f7c-914f-e3b53f309c4a', 'workoutExercise', 'id-000006', 6, '2026-03-04T09:00:02.000Z', '2026-03-04', '{"id": "id-000006", "name": "Plank", "note": null, "type": "workoutExercise", "order": 1, "localDay": "2026-03-04", "deletedAt": null, "updatedAt": "2026-03-04T09:00:02.000Z", "workoutId": "id-000002"}', DEFAULT);
INSERT INTO public.records VALUES ('a1030463-2446-4f7c-914f-e3b53f309c4a', 'setEntry', 'id-000007', 7, '2026-03-04T09:00:02.000Z', '2026-03-04', '{"id": "id-000007", "rpe": null, "reps": null, "type": "setEntry", "unit": "kg", "order": 0, "meters": null, "warmup": false, "weight": 0, "seconds": 90, "localDay": "2026-03-04", "deletedAt": null, "updatedAt": "2026-03-04T09:00:02.000Z", "completedAt": "2026-03-04T07:00:00.000Z", "workoutExerciseId": "id-000006"}', DEFAULT);
INSERT INTO public.records VALUES ('a1030463-2446-4f7c-914f-e3b53f309c4a', 'template', 'id-000008', 8, '2026-03-04T09:00:02.000Z', NULL, '{"id": "id-000008", "name": "Legs", "type": "template", "createdAt": "2020-01-01T00:00:00.000Z", "deletedAt": null, "exercises": [{"name": "Squat", "note": null, "reps": 5, "sets": 3, "unit": "kg", "meters": null, "warmup": false, "weight": 100, "seconds": null}], "updatedAt": "2026-03-04T09:00:02.000Z"}', DEFAULT);
INSERT INTO public.records VALUES ('a1030463-2446-4f7c-914f-e3b53f309c4a', 'goal', 'calories', 9, '2026-03-04T09:00:02.000Z', NULL, '{"id": "calories", "kind": "calories", "type": "goal", "unit": null, "active": true, "target": 2400, "deletedAt": null, "updatedAt": "2026-03-04T09:00:02.000Z", "exerciseName": null}', DEFAULT);
INSERT INTO public.records VALUES ('a1030463-2446-4f7c-914f-e3b53f309c4a', 'bodyWeight', '2026-01-03', 10, '2026-03-04T09:00:02.000Z', '2026-01-03', '{"id": "2026-01-03", "type": "bodyWeight", "unit": "kg", "value": 81.5, "localDay": "2026-01-03", "deletedAt": null, "updatedAt": "2026-03-04T09:00:02.000Z"}', DEFAULT);
INSERT INTO public.records VALUES ('a1030463-2446-4f7c-914f-e3b53f309c4a', 'meal', 'id-000009', 11, '2026-03-04T09:00:04.000Z', '2026-03-04', '{"id": "id-000009", "name": "Porridge", "type": "meal", "items": [{"fatG": 11, "kcal": 400, "name": "Porridge", "grams": null, "carbsG": 50, "proteinG": 25, "quantity": "1 bowl", "corrected": false}], "eatenAt": "2026-03-04T08:00:00.000Z", "localDay": "2026-03-04", "mealType": "breakfast", "deletedAt": null, "estimated": true, "totalKcal": 400, "updatedAt": "2026-03-04T09:00:04.000Z", "transcript": "", "assumptions": null, "editedByUser": false}', DEFAULT);
INSERT INTO public.users VALUES ('a1030463-2446-4f7c-914f-e3b53f309c4a', 'sample@example.com', '2027-01-07 23:49:47.897+00', 11, '1a732db7-278e-4c1c-bb5e-e769ded4f254');
SELECT pg_catalog.setval('public.coach_messages_seq_seq', 2, true);
SELECT pg_catalog.setval('public.credit_ledger_id_seq', 2, true);
SELECT pg_catalog.setval('public.migrations_id_seq', 4, true);
ALTER TABLE ONLY public.ai_requests
    ADD CONSTRAINT ai_requests_pkey PRIMARY KEY (user_id, request_id);
ALTER TABLE ONLY public.coach_cache
    ADD CONSTRAINT coach_cache_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.coach_messages
    ADD CONSTRAINT coach_messages_id_key UNIQUE (id);
ALTER TABLE ONLY public.coach_messages
    ADD CONSTRAINT coach_messages_pkey PRIMARY KEY (user_id, seq);
ALTER TABLE ONLY public.credit_ledger
    ADD CONSTRAINT credit_ledger_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.credit_ledger
    ADD CONSTRAINT credit_ledger_ref_id_reason_user_id_key UNIQUE (ref_id, reason, user_id);
ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_pkey PRIMARY KEY (provider, subject);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_pkey PRIMARY KEY (user_id, type, id);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email);
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX ai_requests_in_flight ON public.ai_requests USING btree (created_at) WHERE (state = 'inFlight'::text);
CREATE INDEX identities_by_user ON public.identities USING btree (user_id);
CREATE INDEX records_by_day ON public.records USING btree (user_id, local_day);
CREATE UNIQUE INDEX records_by_seq ON public.records USING btree (user_id, seq);
CREATE INDEX tokens_by_expiry ON public.tokens USING btree (expires_at);
CREATE INDEX tokens_by_user ON public.tokens USING btree (user_id);
ALTER TABLE ONLY public.ai_requests
    ADD CONSTRAINT ai_requests_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.coach_cache
    ADD CONSTRAINT coach_cache_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.coach_messages
    ADD CONSTRAINT coach_messages_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.credit_ledger
    ADD CONSTRAINT credit_ledger_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
