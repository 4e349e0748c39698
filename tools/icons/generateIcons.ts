import sharp from 'sharp';
import {writeImage} from '../writeImage';
import {generateTabIcons} from './generateTabIcons';
import {renderBackgroundLayer, renderFlatIcon, renderMascotLayer, renderMonochromeLayer} from './iconLayers';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Peekaberry/Images.xcassets';

const LEGACY_ICON_SIZES = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};
const ADAPTIVE_LAYER_SIZE = 432; // 108 dp at xxxhdpi
const LAUNCH_IMAGE_SIZE = 864; // 288 dp at xxhdpi and at @3x
const IOS_ICON_SIZE = 1024;

async function generateAndroidIcons(): Promise<void> {
    for (const [density, size] of Object.entries(LEGACY_ICON_SIZES)) {
        const icon = await renderFlatIcon(size, '22%');
        writeImage(`${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher.png`, icon);
    }

    const layerDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-xxxhdpi`;
    writeImage(`${layerDirectory}/ic_launcher_background.png`, await renderBackgroundLayer(ADAPTIVE_LAYER_SIZE));
    writeImage(`${layerDirectory}/ic_launcher_foreground.png`, await renderMascotLayer(ADAPTIVE_LAYER_SIZE));
    writeImage(`${layerDirectory}/ic_launcher_monochrome.png`, await renderMonochromeLayer(ADAPTIVE_LAYER_SIZE));
}

async function generateIosIcon(): Promise<void> {
    const icon = await renderFlatIcon(IOS_ICON_SIZE, '0');
    // The App Store rejects an icon with an alpha channel.
    const opaqueIcon = await sharp(icon).removeAlpha().toBuffer();
    writeImage(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`, opaqueIcon);
}

async function generateLaunchImages(): Promise<void> {
    const image = await renderMascotLayer(LAUNCH_IMAGE_SIZE);
    writeImage(`${ANDROID_RESOURCE_DIRECTORY}/drawable-xxhdpi/launch_image.png`, image);
    writeImage(`${IOS_ASSET_DIRECTORY}/LaunchMascot.imageset/LaunchMascot.png`, image);
}

Promise.all([generateTabIcons(), generateAndroidIcons(), generateIosIcon(), generateLaunchImages()]);
