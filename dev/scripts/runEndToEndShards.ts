// Runs every end-to-end test, in shards that each start their own emulators. The Firestore emulator slows with each
// page that has used it: by the hundredth test, one takes about four times as long.
import { execa } from "execa";

const SHARD_COUNT = 4;

for (let shardNumber = 1; shardNumber <= SHARD_COUNT; shardNumber += 1) {
  const shardArgument = `--shard=${shardNumber}/${SHARD_COUNT}`;
  const { failed } = await execa("npm", ["run", "test:e2e", "--", shardArgument], { stdio: "inherit", reject: false });
  if (failed) process.exit(1);
}
