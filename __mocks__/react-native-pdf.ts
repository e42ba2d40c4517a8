export default "Pdf";
