// android/app/build.gradle and the Xcode project reference these files in
// place, so there is no link command to run.
module.exports = {
  assets: ['./assets/fonts'],
};
