// Waits until the store at TEST_S3_URL takes writes, creating its bucket.
import { AwsClient } from 'aws4fetch';
import { until } from './until.js';

const bucket = process.env.TEST_S3_URL;
const client = new AwsClient({
	service: 's3',
	region: 'us-east-1',
	accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID,
	secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY,
	retries: 0,
});
const put = (address, body) =>
	client.fetch(address, { method: 'PUT', body }).then(
		({ ok }) => ok,
		() => false,
	);

await until(() => put(bucket));
await until(() => put(`${bucket}/ready`, 'ready'));
