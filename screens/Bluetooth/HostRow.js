import ListRow from '../../components/ListRow.js';

const ICON_BY_KIND = {computer: 'laptop', phone: 'tablet-android', other: 'tv'};

export default function HostRow({host, ...rowProps}) {
  return (
    <ListRow icon={ICON_BY_KIND[host.kind]} title={host.name} {...rowProps} />
  );
}
