import type { MapService, StaticMapProps } from '@/services/device/maps';

export class FakeMaps implements MapService {
  installedSchemes: string[] = [];
  readonly renderMap = jest.fn((_props: StaticMapProps) => null);
  StaticMap: MapService['StaticMap'] = (props) => this.renderMap(props);
  readonly openUrl = jest.fn(async (_url: string) => undefined);

  async canOpenUrl(url: string) {
    return this.installedSchemes.some((scheme) => url.startsWith(`${scheme}:`));
  }
}
