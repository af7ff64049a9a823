import { colord } from 'colord';

export const LAUNCH_IMAGE_NAME = 'LaunchArtwork';
export const LAUNCH_COLOR_NAME = 'LaunchBackground';

/** Returns a launch screen whose aspect-fill image view is pinned to the four edges of the screen. */
export function createLaunchStoryboard(imageSidePx: number, backgroundColor: string): string {
  const { r, g, b } = colord(backgroundColor).toRgb();
  return `<?xml version="1.0" encoding="UTF-8"?>
<document type="com.apple.InterfaceBuilder3.CocoaTouch.Storyboard.XIB" version="3.0" toolsVersion="21701" targetRuntime="iOS.CocoaTouch" propertyAccessControl="none" useAutolayout="YES" launchScreen="YES" useTraitCollections="YES" useSafeAreas="YES" colorMatched="YES" initialViewController="Lch-Vc-001">
    <dependencies>
        <deployment identifier="iOS"/>
        <plugIn identifier="com.apple.InterfaceBuilder.IBCocoaTouchPlugin" version="21679"/>
        <capability name="Named colors" minToolsVersion="9.0"/>
        <capability name="Safe area layout guides" minToolsVersion="9.0"/>
        <capability name="documents saved in the Xcode 8 format" minToolsVersion="8.0"/>
    </dependencies>
    <scenes>
        <scene sceneID="Lch-Sc-001">
            <objects>
                <viewController id="Lch-Vc-001" sceneMemberID="viewController">
                    <view key="view" contentMode="scaleToFill" id="Lch-Vw-001">
                        <rect key="frame" x="0.0" y="0.0" width="393" height="852"/>
                        <autoresizingMask key="autoresizingMask" widthSizable="YES" heightSizable="YES"/>
                        <subviews>
                            <imageView clipsSubviews="YES" userInteractionEnabled="NO" contentMode="scaleAspectFill" image="${LAUNCH_IMAGE_NAME}" translatesAutoresizingMaskIntoConstraints="NO" id="Lch-Im-001">
                                <rect key="frame" x="0.0" y="0.0" width="393" height="852"/>
                            </imageView>
                        </subviews>
                        <viewLayoutGuide key="safeArea" id="Lch-Sa-001"/>
                        <color key="backgroundColor" name="${LAUNCH_COLOR_NAME}"/>
                        <constraints>
                            <constraint firstItem="Lch-Im-001" firstAttribute="top" secondItem="Lch-Vw-001" secondAttribute="top" id="Lch-Cn-001"/>
                            <constraint firstItem="Lch-Im-001" firstAttribute="leading" secondItem="Lch-Vw-001" secondAttribute="leading" id="Lch-Cn-002"/>
                            <constraint firstAttribute="bottom" secondItem="Lch-Im-001" secondAttribute="bottom" id="Lch-Cn-003"/>
                            <constraint firstAttribute="trailing" secondItem="Lch-Im-001" secondAttribute="trailing" id="Lch-Cn-004"/>
                        </constraints>
                    </view>
                </viewController>
                <placeholder placeholderIdentifier="IBFirstResponder" id="Lch-Fr-001" userLabel="First Responder" sceneMemberID="firstResponder"/>
            </objects>
            <point key="canvasLocation" x="0.0" y="0.0"/>
        </scene>
    </scenes>
    <resources>
        <image name="${LAUNCH_IMAGE_NAME}" width="${imageSidePx}" height="${imageSidePx}"/>
        <namedColor name="${LAUNCH_COLOR_NAME}">
            <color red="${r / 255}" green="${g / 255}" blue="${b / 255}" alpha="1" colorSpace="custom" customColorSpace="sRGB"/>
        </namedColor>
    </resources>
</document>
`;
}
